export { defineTexts, type Translate, translator, useTexts } from "./define-texts";
export { currentFormat, type Format, useFormat } from "./format";
export { currentLanguage, type Language, setLanguage, useLanguage } from "./language";
