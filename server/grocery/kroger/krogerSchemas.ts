import { z } from 'zod';

/** Kroger omits or nulls most fields, so an unusable optional field reads as absent. */
const createOptionalSchema = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const optionalTextSchema = createOptionalSchema(z.string());
/** `promo: 0` means "no promotion", and `regular: 0` means "no price". */
const optionalPriceSchema = createOptionalSchema(z.number().positive());

/** Drops an invalid record. A list of only invalid records is an error, because it is not an empty result. */
const createListSchema = <Schema extends z.ZodType>(recordSchema: Schema) =>
  z
    .object({ data: z.array(recordSchema.nullable().catch(null)) })
    .refine(({ data }) => data.length === 0 || data.some((record) => record !== null))
    .transform(({ data }) => data.filter((record) => record !== null));

export const applicationTokenSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.number().positive(),
});
export const customerTokenSchema = applicationTokenSchema.extend({ refresh_token: z.string().min(1) });

const locationSchema = z.object({
  locationId: z.string(),
  chain: z.string(),
  name: z.string(),
  address: z.object({ addressLine1: z.string(), city: z.string(), state: z.string(), zipCode: z.string() }),
  departments: z.array(z.object({ departmentId: z.string() })).catch([]),
});

const itemSchema = z.object({
  size: optionalTextSchema,
  soldBy: optionalTextSchema,
  price: createOptionalSchema(z.object({ regular: optionalPriceSchema, promo: optionalPriceSchema })),
  inventory: createOptionalSchema(z.object({ stockLevel: z.string() })),
  fulfillment: createOptionalSchema(z.object({ curbside: z.boolean(), delivery: z.boolean() })),
});

const productSchema = z
  .object({
    productId: z.string().regex(/^\d{13}$/),
    description: z.string().catch(''),
    brand: z.string().catch(''),
    categories: z.array(z.string()).catch([]),
    items: z.array(itemSchema).catch([]),
    itemInformation: createOptionalSchema(z.object({ averageWeightPerUnit: optionalTextSchema })),
    temperature: createOptionalSchema(z.object({ indicator: optionalTextSchema })),
  })
  .transform(({ items: [item], itemInformation, temperature, ...identity }) => {
    const prices = [item?.price?.regular, item?.price?.promo].filter((price) => price !== undefined);
    const averagePounds = Number(
      /^([\d.]+) \[lb_av]$/.exec(itemInformation?.averageWeightPerUnit ?? '')?.[1],
    );
    return {
      ...identity,
      size: item?.size ?? '',
      price: prices.length > 0 ? Math.min(...prices) : null,
      isSoldByWeight: item?.soldBy?.toLowerCase() === 'weight',
      averagePoundsPerPiece: averagePounds > 0 ? averagePounds : null,
      isFrozen: temperature?.indicator?.toLowerCase() === 'frozen',
      isOutOfStock: item?.inventory?.stockLevel.toUpperCase() === 'TEMPORARILY_OUT_OF_STOCK',
      isOrderable: !item?.fulfillment || item.fulfillment.curbside || item.fulfillment.delivery,
    };
  });

export const locationListSchema = createListSchema(locationSchema);
export const productListSchema = createListSchema(productSchema);

export type KrogerLocation = z.output<typeof locationSchema>;
export type KrogerProduct = z.output<typeof productSchema>;
