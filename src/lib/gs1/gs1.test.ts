import { Gs1Error, type Gs1Label, parseGs1, removeSymbologyPrefix } from '.';

const CURRENT_YEAR = 2027;
const GTIN = '09524000123459';

const parseLabel = (input: string) => parseGs1(input, CURRENT_YEAR);

const ACCEPTED: [name: string, input: string, expected: Gs1Label][] = [
  [
    'fixed-length values, then a final lot',
    ']C101095240001234591728063010LOT-42A',
    { elements: { '01': GTIN, '17': '280630', '10': 'LOT-42A' }, gtin: GTIN, lot: 'LOT-42A', expiryDate: '2028-06-30' },
  ],
  [
    'separators after the lot and the serial',
    ']d2010952400012345910B17\u001d21SN0001\u001d11270105',
    {
      elements: { '01': GTIN, '10': 'B17', '21': 'SN0001', '11': '270105' },
      gtin: GTIN,
      lot: 'B17',
      serial: 'SN0001',
      productionDate: '2027-01-05',
    },
  ],
  [
    'day 00 in a leap-year February',
    ']Q301095240001234591528020010A1',
    { elements: { '01': GTIN, '15': '280200', '10': 'A1' }, gtin: GTIN, lot: 'A1', bestBeforeDate: '2028-02-29' },
  ],
  [
    'a logistic unit with a count and an order number',
    ']C10039524000000000042302095240001234593748\u001d400PO-2027-0042',
    {
      elements: { '00': '395240000000000423', '02': GTIN, '37': '48', '400': 'PO-2027-0042' },
      gtin: GTIN,
      count: '48',
      orderNumber: 'PO-2027-0042',
    },
  ],
  [
    'a net weight and a variable count',
    ']C1019952400012345231030125003012',
    {
      elements: { '01': '99524000123452', '3103': '012500', '30': '12' },
      gtin: '99524000123452',
      netWeightKg: '12.5',
      count: '12',
    },
  ],
  [
    'a lot without a separator, which takes the remainder',
    ']C1010952400012345910AB1217280630',
    { elements: { '01': GTIN, '10': 'AB1217280630' }, gtin: GTIN, lot: 'AB1217280630' },
  ],
  [
    'a Digital Link with a path prefix and percent-encoding',
    ']Q1https://example.com/p/01/09524000123459/10/A%2FB-7/21/0009?17=280630&utm_source=label',
    {
      elements: { '01': GTIN, '10': 'A/B-7', '21': '0009', '17': '280630' },
      gtin: GTIN,
      lot: 'A/B-7',
      serial: '0009',
      expiryDate: '2028-06-30',
    },
  ],
  [
    'the lot between AIs of predefined length that the app does not use',
    `]C101${GTIN}1327010533020012502007410952400000001910A1`,
    {
      elements: { '01': GTIN, '13': '270105', '3302': '001250', '20': '07', '410': '9524000000019', '10': 'A1' },
      gtin: GTIN,
      lot: 'A1',
    },
  ],
  [
    'the count between AIs of variable length that the app does not use',
    `]d201${GTIN}240PART-7\u001d422276\u001d70032701051200\u001d3012\u001d91X#1`,
    {
      elements: { '01': GTIN, '240': 'PART-7', '422': '276', '7003': '2701051200', '30': '12', '91': 'X#1' },
      gtin: GTIN,
      count: '12',
    },
  ],
  ['an EAN-13 without an AI', ']E09524000123459', { elements: { '01': GTIN }, gtin: GTIN }],
];

const REJECTED: [name: string, input: string, expected: Gs1Error][] = [
  ['an incorrect check digit', ']C1010952400012345010A1', new Gs1Error('invalid_check_digit', '01')],
  ['February 29 in a non-leap year', ']d2010952400012345917270229', new Gs1Error('invalid_day', '17')],
  ['month 13', `]C101${GTIN}17271301`, new Gs1Error('invalid_month', '17')],
  ['an unknown AI', `]C101${GTIN}3106000001`, new Gs1Error('unknown_ai', '31')],
  ['an unassigned AI in an assigned range', `]C101${GTIN}3170000001`, new Gs1Error('unknown_ai', '31')],
  ['a country code that runs into the lot', `]C101${GTIN}42227610A1`, new Gs1Error('invalid_length', '422')],
  ['a truncated date', `]C101${GTIN}172706`, new Gs1Error('invalid_length', '17')],
  ['a lot of 21 characters', `]C101${GTIN}10${'A'.repeat(21)}`, new Gs1Error('invalid_length', '10')],
  ['a lot with a character outside set 82', `]C101${GTIN}10A#1`, new Gs1Error('invalid_character', '10')],
  ['a repeated AI with another value', `]C101${GTIN}10A\u001d10B`, new Gs1Error('conflicting_values', '10')],
  ['two net weights', `]C101${GTIN}31000000013101000010`, new Gs1Error('conflicting_values', '3101')],
  ['link qualifiers out of order', `]Q1https://a.example/01/${GTIN}/21/1/10/A`, new Gs1Error('invalid_link', '10')],
  ['a lot in the query of a link', `]Q1https://a.example/01/${GTIN}?10=A`, new Gs1Error('invalid_link', '10')],
  ['an unknown numeric query key', `]Q1https://a.example/01/${GTIN}?89=A`, new Gs1Error('unknown_ai', '89')],
  ['a 13-digit GTIN in a link', ']Q1https://a.example/01/9524000123459', new Gs1Error('invalid_length', '01')],
  ['malformed percent-encoding', `]Q1https://a.example/01/${GTIN}/10/%E0`, new Gs1Error('invalid_character', '10')],
];

describe.each([
  ['with', (input: string) => input],
  ['without', removeSymbologyPrefix],
])('parseGs1 %s the symbology identifier', (_, prepareInput) => {
  it.each(ACCEPTED)('reads %s', (_name, input, expected) => {
    expect(parseLabel(prepareInput(input))).toEqual(expected);
  });

  it.each(REJECTED)('rejects %s', (_name, input, expected) => {
    expect(() => parseLabel(prepareInput(input))).toThrow(expected);
  });
});

describe('parseGs1', () => {
  it.each([
    ['77', '2077'],
    ['78', '1978'],
  ])('reads year %s as %s in 2027', (year, expected) => {
    expect(parseLabel(`01${GTIN}17${year}0101`)?.expiryDate).toBe(`${expected}-01-01`);
  });

  it('accepts redundant separators', () => {
    expect(parseLabel(`\u001d01${GTIN}\u001d10A\u001d`)?.elements).toEqual({ '01': GTIN, '10': 'A' });
  });

  it('reads the printed text with its parentheses', () => {
    expect(parseLabel(`(01)${GTIN} (10)A-1 (30)5`)).toMatchObject({ gtin: GTIN, lot: 'A-1', count: '5' });
  });

  it.each(['WO-2027-0034', '1000234', '9524000123450', 'https://example.com/catalogue', ']Q1RM-R800'])(
    'returns undefined for %s',
    (input) => {
      expect(parseLabel(input)).toBeUndefined();
    },
  );
});
