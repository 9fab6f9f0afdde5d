import { parseOrderText } from '@/domain/order/parseOrder';

const PERSONAL_TEXTS = [
  '482 Alder Street',
  '12 Oak St Apt 4',
  '9 Kestrel Close',
  '1600 Pennsylvania Ave NW, Washington',
  '350 Broadway',
  '2210 Camino Real',
  'Apt 3B',
  'Portland, OR 97205',
  'Leeds LS6 2AB',
  '(512) 555-0187',
  '+44 7700 900123',
  'sam@example.com',
  'Visa •••• 4242',
  'Card ending in 4242 $24.10',
  'Chase Sapphire 4242',
  'Jordan Ellis',
  'Kwame B.',
  'For: Thandiwe Mokoena',
  'Name: Thandiwe Mokoena',
  'Deliver to\nThandiwe Mokoena',
  'Thandiwe Mokoena\n27 Harbor View Rd',
  "Thandiwe's order",
  'Receipt for Thandiwe Mokoena',
  'Thanks for ordering, Thandiwe',
  'Enjoy, Thandiwe!',
  'Your Dasher\nOluwaseun',
  'Oluwaseun\nYour courier',
  'Delivered by Oluwaseun',
  'Your delivery from Marcus',
  'Oluwaseun is on the way',
  'Tip for Oluwaseun $3.00',
  'Note: gate code 4412',
  '"Ring Thandiwe at the door"',
  'Group order\nThandiwe Mokoena $18.40',
];

describe.each([
  ['above the item', (text) => `${text}\n1× Pad Thai $18.40\nTotal $24.10`],
  ['below the item', (text) => `1× Pad Thai $18.40\n${text}\nTotal $24.10`],
  ['below the total', (text) => `1× Pad Thai $18.40\nTotal $24.10\n${text}`],
])('personal data %s', (_position, insertText) => {
  test.each(PERSONAL_TEXTS)('%j is in no field', (text) => {
    const { restaurant, items } = parseOrderText(insertText(text));
    expect([restaurant, ...items.flatMap((item) => [item.name, ...item.modifiers])]).toEqual([
      null,
      'Pad Thai',
    ]);
  });
});
