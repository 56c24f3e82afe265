export { BarColumns } from "./bar-columns";
export { findIndicator, INDICATORS, searchIndicators } from "./catalogue";
export {
  FAMILY_NAMES,
  type Family,
  type IndicatorColor,
  type IndicatorDefinition,
  type Output,
  type Param,
  type ParamValues,
} from "./definition";
export type { IndicatorInputs, Need } from "./inputs";
export { InvalidParamError, isValidParam, resolveParams } from "./params";
export { RunningIndicator } from "./running-indicator";
