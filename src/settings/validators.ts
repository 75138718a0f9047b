type Validator = (value: unknown) => boolean;

export const isBoolean: Validator = value => typeof value === 'boolean';

export const isString: Validator = value => typeof value === 'string';

export function allowValues(allowedValues: readonly unknown[]): Validator {
  return value => allowedValues.includes(value);
}

export function allowRange(minimum: number, maximum: number): Validator {
  return value =>
    typeof value === 'number' && value >= minimum && value <= maximum;
}

export function allowNull(validator: Validator): Validator {
  return value => value === null || validator(value);
}
