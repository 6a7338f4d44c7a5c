import type { ColorRole } from '../../constants/colors';
import type { ProteinStatus } from '../../domain/dayGoal';

export const PROTEIN_STATUS_COLORS: Record<ProteinStatus, ColorRole> = {
  under: 'proteinUnder',
  onTarget: 'proteinOnTarget',
  over: 'proteinOver',
};
