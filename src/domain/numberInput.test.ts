import { KCAL_GOAL_RULE, KCAL_TARGET_RULE, parseNumberInput, WEIGHT_RULE } from './numberInput';

describe('a decimal field', () => {
  it.each(['82,5', '82.5', ' 82.5 ', '82.50', '082.5', '82,5 kg', '82.5KG', '８２.５'])(
    'reads "%s" as 82.5',
    text => {
      expect(parseNumberInput(text, WEIGHT_RULE)).toBe(82.5);
    },
  );

  it.each(['', ' ', '0', '825', '8x', '-82', '8e1', '82,5,1', '82 5', '0x52', '180 lb', 'kg'])(
    'refuses "%s"',
    text => {
      expect(parseNumberInput(text, WEIGHT_RULE)).toBeNull();
    },
  );

  it('accepts a trailing decimal mark', () => {
    expect(parseNumberInput('82,', WEIGHT_RULE)).toBe(82);
  });

  it('rounds to the decimals of the rule, with ties up', () => {
    expect(parseNumberInput('82.555', WEIGHT_RULE)).toBe(82.56);
  });
});

describe('a whole-number field', () => {
  it.each([
    '2000',
    '2.000',
    '2,000',
    '2 000',
    '2\u00a0000',
    '2\u202f000',
    '2’000',
    '2000.0',
    '2000 kcal',
  ])('reads "%s" as 2000', text => {
    expect(parseNumberInput(text, KCAL_GOAL_RULE)).toBe(2000);
  });

  it.each(['2000,5', '20.00', '2.00.0', '2 00 0'])('refuses "%s"', text => {
    expect(parseNumberInput(text, KCAL_GOAL_RULE)).toBeNull();
  });

  it.each([
    ['99', null],
    ['100', 100],
    ['3000', 3000],
    ['3001', null],
  ])('includes both limits: "%s" gives %s', (text, expected) => {
    expect(parseNumberInput(text, KCAL_TARGET_RULE)).toBe(expected);
  });
});
