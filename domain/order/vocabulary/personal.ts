/** Marks of personal data. Every pattern applies to the output of `normalizeText`, unless it says otherwise. */
import { createExactPattern, createSearchPattern, createWordSet, joinTerms } from './terms';

const UNIT = joinTerms('apt, apartment, suite, ste, unit, flat, floor, bldg, room');
const createStreetPattern = (houseNumber: string, suffixes: string) =>
  `${houseNumber}[a-z]? (?:\\w+ ){1,4}${joinTerms(suffixes)}(?: [nsew]{1,2})?(?: ${UNIT}\\b| \\d|$)`;

/** Applies to the text before a comma. "2 Street Tacos", "1 Diet Dr Pepper" and "1 Rocky Road" do not match. */
export const ADDRESS_PATTERN = createSearchPattern(`
  ${createStreetPattern('\\d{1,6}', 'st, street, ave, avenue, blvd, boulevard, rd, ln, lane, pkwy, parkway, hwy, highway, terrace, crescent, drive, court, mews')},
  ${createStreetPattern('\\d{2,6}', 'road, way, dr, pl, place, close, circle, cir, square, sq, trail, loop, plaza, gardens, row')},
  ^\\d{3,6} (?:\\w+ ){1,4}(?:st|street|ave|avenue|blvd|rd|road|dr|drive|ln|lane|way|ct), ^\\d (?!rocky)\\w+ (?:road|close|place|gardens)$, ^(?:home|work|office) \\d+ \\w+,
  ^\\d{3,6} (?:[nsew]|north|south|east|west|broadway|(?:el )?camino|avenida|avenue|highway|calle|via|rue), ${UNIT} [a-z]?\\d+[a-z]?, po box`);

/** Applies to printed text: a state and ZIP code, postcode, phone number, email address or masked card number. */
export const CONTACT_DETAIL_PATTERN =
  /\b[A-Z]{2},? \d{5}\b|[a-z], (?!GF|VG|DF|XL|LG|SM)[A-Z]{2}$|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z](?:[A-Y]|\d)\b|\d{3}\W{1,2}\d{3}\W\d{4}|\+\d[\d ()-]{8}|\d{4} ?\d{3} ?\d{3}|\w ?@\w+\.\w|[*•·.xX]{2} ?\d{4}\b|…\s?\d{4}\b/;

const COURIER = joinTerms('dasher, driver, courier, rider, shopper, delivery (?:partner|person)');
const PERSON_LABEL = joinTerms(`(?:deliver(?:ed|ing|y)?|ship(?:ped|ping)?|bill(?:ed)?|sent|sold) to,
  (?:delivered|picked up|ordered|placed|served|added) by, (?:order|ordered|made|prepared|pickup|delivery|receipt) for,
  (?:delivery |billing |shipping |home )?address, (?:customer|guest|pickup|contact|recipient)(?: name| info| details),
  customer, recipient, server, cashier, (?:your )?${COURIER}(?: is| was)?`);

/** A label whose value, on the next row, is a person or an address. */
export const PERSONAL_LABEL_PATTERN = createExactPattern(
  `${PERSON_LABEL}, name, contact, guest, for, to, home, work`,
);

/** A row that names a person. */
export const PERSON_MENTION_PATTERN =
  createSearchPattern(`^${PERSON_LABEL} \\w+, ^(?:for|to) (?!go\\b)\\w+,  your ${COURIER}, \\w+s (?:items|order|cart)$, ^\\w+(?: \\w+)? (?:you|host|organi[sz]er)$,
  ^(?:rate|tip|call|message|text|thank) \\w+$, (?:delivered|dropped off|picked up) your`);

/** Common given names, without those that begin many dish or restaurant names, such as Tom and Caesar. */
export const GIVEN_NAMES =
  createWordSet(`aaron abigail adam adrian ahmed aisha alan alex alexander alexandra alexis ali alice
  alicia allison amanda amber amit amy ana andrea andrew andy angela ann anna anne anthony ashley barbara ben benjamin
  beth betty brandon brenda brian brittany bryan cameron carl carlos carmen carol caroline casey catherine charles
  charlotte chloe chris christian christina christine christopher claire cynthia dan dana daniel danielle dave david
  deborah dennis derek devon diana diane diego donald donna douglas dylan edward elena elizabeth ella emily emma eric
  erica erin ethan evan fatima gabriel gary george grace greg gregory hannah heather helen henry ian isabella jacob jake
  jamal james jamie jane janet jasmine jason jeff jeffrey jen jenna jennifer jenny jeremy jesse jessica jill joan joe john
  jonathan jordan jorge jose joseph josh joshua juan julia julie justin karen kate katherine kathleen katie kayla keith
  kelly ken kenneth kevin kim kimberly kyle laura lauren leah lee leo liam linda lisa logan lucas lucy luis luke madison
  marcus margaret maria marie mark martha mary mason matt matthew maya megan mei melissa mia michael michelle miguel mike
  mohammed morgan nancy natalie nathan nicholas nick nicole nina noah olivia omar pamela pat patricia patrick paul peter
  priya rachel rahul raj raymond rebecca richard riley rob robert ronald ryan sam samantha samuel sandra sara sarah scott
  sean sharon sofia sophia sophie stephanie stephen steve steven susan taylor teresa thomas timothy tina tyler vanessa
  victor victoria wei william zach zachary zoe`);
