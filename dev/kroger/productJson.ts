export interface FakeProduct {
  upc: string;
  description: string;
  brand?: string;
  categories: string[];
  size: string;
  regularPrice?: number;
  /** Like Kroger, the fake reports "no promotion" both as 0 and as an absent key. */
  promoPrice?: number;
  stockLevel?: 'HIGH' | 'LOW' | 'TEMPORARILY_OUT_OF_STOCK';
  /** Present only on a product that is sold by weight, whose prices are per pound. */
  averagePounds?: number;
}

/** Returns Kroger's JSON for `product`. Price and stock are present only for a search with a location. */
export function serializeProduct(product: FakeProduct, hasLocation: boolean) {
  const { upc, description, brand, categories, size, regularPrice, promoPrice, stockLevel, averagePounds } =
    product;
  const locationFields = {
    price: regularPrice && { regular: regularPrice, promo: promoPrice },
    soldBy: averagePounds ? 'WEIGHT' : 'UNIT',
    inventory: stockLevel && { stockLevel },
  };
  const fulfillment = {
    curbside: hasLocation,
    delivery: hasLocation,
    inStore: hasLocation,
    shipToHome: false,
  };
  return {
    productId: upc,
    upc,
    description,
    brand,
    categories,
    items: [{ itemId: upc, size, fulfillment, ...(hasLocation && locationFields) }],
    itemInformation: { averageWeightPerUnit: averagePounds && `${averagePounds} [lb_av]` },
  };
}
