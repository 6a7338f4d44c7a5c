import type { en } from './en';

type WithAnyText<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : WithAnyText<Texts[Key]>;
};

/** The keys of the English texts, which every language file must have. */
export type Translation = WithAnyText<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
