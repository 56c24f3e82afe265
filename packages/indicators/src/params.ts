import type { IndicatorDefinition, Param, ParamValues } from "./definition";

export const isValidParam = (param: Param, value: unknown): value is number =>
  typeof value === "number" &&
  value >= param.min &&
  value <= param.max &&
  (!param.integer || Number.isInteger(value));

export class InvalidParamError extends RangeError {
  constructor(
    code: string,
    readonly param: Param,
  ) {
    const kind = param.integer ? "a whole number" : "a number";
    super(`The ${param.key} of ${code} must be ${kind} from ${param.min} to ${param.max}.`);
  }
}

/** The indicator's own parameters, with defaults for those not given. Throws `InvalidParamError`. */
export function resolveParams(
  definition: IndicatorDefinition,
  given: Readonly<Record<string, unknown>> = {},
): ParamValues {
  const values: Record<string, number> = {};
  for (const param of definition.params) {
    const value = given[param.key] ?? param.default;
    if (!isValidParam(param, value)) throw new InvalidParamError(definition.code, param);
    values[param.key] = value;
  }
  return values;
}
