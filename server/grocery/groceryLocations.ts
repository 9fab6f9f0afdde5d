import type { GroceryLocation } from '@/domain/api/groceryApi';
import type { KrogerLocation } from './kroger/krogerSchemas';

/** An allowlist, because Kroger also lists fuel, jewelry and other chains. */
const GROCERY_CHAINS = new Map<string, [chainName: string, banner: string, domain: string]>([
  ['KROGER', ['Kroger', 'kroger', 'kroger.com']],
  ['BAKERS', ["Baker's", 'bakers', 'bakersplus.com']],
  ['CITYMARKET', ['City Market', 'citymarket', 'citymarket.com']],
  ['DILLONS', ['Dillons', 'dillons', 'dillons.com']],
  ['FOOD4LESS', ['Food 4 Less', 'food4less', 'food4less.com']],
  ['FOODSCO', ['Foods Co', 'foodsco', 'foodsco.net']],
  ['FRED', ['Fred Meyer', 'fredmeyer', 'fredmeyer.com']],
  ['FRYS', ["Fry's", 'frys', 'frysfood.com']],
  ['GERBES', ['Gerbes', 'gerbes', 'gerbes.com']],
  ['HART', ['Harris Teeter', 'harristeeter', 'harristeeter.com']],
  ['JAYC', ['Jay C', 'jaycfoods', 'jaycfoods.com']],
  ['KINGSOOPERS', ['King Soopers', 'kingsoopers', 'kingsoopers.com']],
  ['MARIANOS', ["Mariano's", 'marianos', 'marianos.com']],
  ['METRO MARKET', ['Metro Market', 'metromarket', 'metromarket.net']],
  ['PAYLESS', ['Pay Less', 'payless', 'pay-less.com']],
  ['PICK N SAVE', ["Pick 'n Save", 'picknsave', 'picknsave.com']],
  ['QFC', ['QFC', 'qfc', 'qfc.com']],
  ['RALPHS', ['Ralphs', 'ralphs', 'ralphs.com']],
  ['RULER', ['Ruler Foods', 'rulerfoods', 'rulerfoods.com']],
  ['SMITHS', ["Smith's", 'smiths', 'smithsfoodanddrug.com']],
]);
/** A fulfillment center has letters in its ID. */
const SUPERMARKET_ID_PATTERN = /^\d{8}$/;
const NON_GROCERY_NAME_PATTERN =
  /\b(pharmacy|fuel|clinics?|jewel(ry|ers)|logistics|distribution|fulfillment|warehouse(?! district))\b/i;
const PICKUP_DEPARTMENT_ID = '94';
const MAX_LOCATION_COUNT = 15;

const hasPickup = ({ departments }: KrogerLocation) =>
  departments.some(({ departmentId }) => departmentId === PICKUP_DEPARTMENT_ID);

/** Returns the first supermarkets among `locations`, ordered so that those with a pickup department lead. */
export function selectGroceryLocations(
  locations: KrogerLocation[],
  cartUrlTemplate: string,
): GroceryLocation[] {
  return locations
    .filter(
      ({ locationId, name }) =>
        SUPERMARKET_ID_PATTERN.test(locationId) && !NON_GROCERY_NAME_PATTERN.test(name),
    )
    .flatMap((location) => {
      const chain = GROCERY_CHAINS.get(location.chain.toUpperCase());
      return chain ? [{ location, chain }] : [];
    })
    .slice(0, MAX_LOCATION_COUNT)
    .sort((left, right) => Number(hasPickup(right.location)) - Number(hasPickup(left.location)))
    .map(({ location: { locationId, name, address }, chain: [chainName, banner, domain] }) => ({
      storeLocationId: locationId,
      name,
      chainName,
      address: `${address.addressLine1}, ${address.city}, ${address.state} ${address.zipCode}`,
      banner,
      cartUrl: cartUrlTemplate.replace('{domain}', domain),
    }));
}
