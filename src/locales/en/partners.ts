export const partners = {
  choose: { customer: 'Choose a customer', supplier: 'Choose a supplier' },
  emptyMessage: 'Add the companies you sell to and buy from.',
} as const;

/** The text of the problem codes that this domain's routes return. */
export const partnersErrors = {} as const;
