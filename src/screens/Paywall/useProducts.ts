import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Product } from '../../services/billing';

export type ProductsState =
  { status: 'loading' | 'failed' } | { status: 'loaded'; products: Product[] };

export function useProducts(): [state: ProductsState, reloadProducts: () => void] {
  const { billing } = useServices();
  const [state, setState] = useState<ProductsState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    billing.getProducts().then(
      products => setState({ status: 'loaded', products }),
      () => setState({ status: 'failed' }),
    );
  }, [billing, state.status]);

  return [state, () => setState({ status: 'loading' })];
}
