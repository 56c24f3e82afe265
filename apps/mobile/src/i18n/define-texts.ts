import { useMemo } from "react";
import { i18n, type Language, useLanguage } from "./language";

interface TextTree {
  [key: string]: string | TextTree;
}

type Singular<Key> = Key extends `${infer Stem}_${"zero" | "one" | "other"}` ? Stem : Key;

/** Nested texts are reached by dotted paths, and `x_one` with `x_other` by `x` and a `count`. */
type TextKey<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Singular<Key> : `${Key}.${TextKey<Tree[Key]>}`;
}[keyof Tree & string];

type Texts<Tree> = Record<Language, Tree> & { namespace: string };

/** Fills `{{name}}` placeholders from `values`. */
export type Translate<Defined extends Texts<TextTree>> = (
  key: TextKey<Defined["pt"]>,
  values?: Record<string, string | number>,
) => string;

let namespaces = 0;

/** Registers one feature's texts under a namespace of their own, so that no central file lists features. */
export function defineTexts<Tree extends TextTree>(texts: { pt: Tree; en: NoInfer<Tree> }): Texts<Tree> {
  const namespace = `texts${namespaces++}`;
  i18n.addResourceBundle("pt", namespace, texts.pt);
  i18n.addResourceBundle("en", namespace, texts.en);
  return { ...texts, namespace };
}

/** Not react-i18next's hook, which rebuilds its options on every render, and so for every price at every tick. */
export function useTexts<Defined extends Texts<TextTree>>(texts: Defined): Translate<Defined> {
  const language = useLanguage();
  return useMemo(() => translator(texts, language), [texts, language]);
}

/** For code outside React. Given no language, it speaks whichever is current when it is called. */
export function translator<Defined extends Texts<TextTree>>(
  texts: Defined,
  language: Language | null = null,
): Translate<Defined> {
  const t = i18n.getFixedT(language, texts.namespace);
  return (key: string, values = {}) => t(key, values);
}
