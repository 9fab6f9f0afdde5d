import { getPriceRegion } from '@/server/pricing/regions';

/** The 35 states and the district that have a store. */
const STATE_CODES_BY_NAME = new Map(
  `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, DE Delaware, FL Florida,
  DC District of Columbia, GA Georgia, ID Idaho, IL Illinois, IN Indiana, KS Kansas, KY Kentucky, LA Louisiana,
  MD Maryland, MI Michigan, MS Mississippi, MO Missouri, MT Montana, NE Nebraska, NV Nevada, NM New Mexico,
  NC North Carolina, OH Ohio, OR Oregon, SC South Carolina, TN Tennessee, TX Texas, UT Utah, VA Virginia,
  WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`
    .split(/,\s+/)
    .map((entry) => [entry.slice(3), entry.slice(0, 2)]),
);

const DEFAULT_CHAIN = { code: 'KROGER', name: 'Kroger' };
const REGIONAL_CHAINS = [
  { code: 'RALPHS', name: 'Ralphs', states: ['CA'] },
  { code: 'FRED', name: 'Fred Meyer', states: ['AK', 'ID', 'OR', 'WA'] },
  { code: 'FRYS', name: "Fry's", states: ['AZ'] },
  { code: 'KINGSOOPERS', name: 'King Soopers', states: ['CO', 'WY'] },
  { code: 'SMITHS', name: "Smith's", states: ['MT', 'NM', 'NV', 'UT'] },
  { code: 'HART', name: 'Harris Teeter', states: ['DC', 'DE', 'FL', 'MD', 'NC'] },
  { code: 'PICK N SAVE', name: 'Pick n Save', states: ['WI'] },
];

const PICKUP = { departmentId: '94', name: 'Pickup' };
const PHARMACY = { departmentId: '09', name: 'Pharmacy' };
const GAS_STATION = { departmentId: '10', name: 'Gas Station' };
const DELI = { departmentId: '01', name: 'Deli' };

/** Returns invented locations: three supermarkets, a fuel center, a fulfillment center and a pharmacy. */
export function listLocationsNear(zip: string) {
  const state = STATE_CODES_BY_NAME.get(getPriceRegion(zip).name ?? '');
  if (!state) return [];
  const { code, name } = REGIONAL_CHAINS.find(({ states }) => states.includes(state)) ?? DEFAULT_CHAIN;
  const createLocation = (
    storeNumber: string,
    locationName: string,
    addressLine1: string,
    departments: object[],
  ) => ({
    locationId: `${zip.slice(0, 3)}${storeNumber}`,
    chain: code,
    name: locationName,
    address: { addressLine1, city: 'Fairview', state, zipCode: zip },
    departments,
  });
  return [
    {
      ...createLocation('00901', 'Express - Maple Street', '122 Maple St', [GAS_STATION]),
      chain: `${code} FUEL`,
    },
    createLocation('00101', `${name} - Maple Street`, '120 Maple St', [DELI, PHARMACY, GAS_STATION, PICKUP]),
    createLocation('FC004', `${name} - - Fairview Shed`, '1 Depot Rd', []),
    createLocation('00103', `${name} - Old Town`, '48 Market Sq', [DELI]),
    createLocation('00597', `${name} Pharmacy - Medical Plaza`, '9 Hospital Dr', [PHARMACY]),
    createLocation('00102', `${name} - Riverside Plaza`, '2750 Riverside Pkwy', [DELI, PICKUP]),
  ];
}
