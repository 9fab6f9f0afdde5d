import { sumCents } from '../../money';
import { LEADING_COUNT_PATTERN } from '../../recipe/dishName';
import { normalizeText } from '../../text';
import { CONTROL_PATTERN, MENU_CATEGORY_PATTERN, NOTE_PATTERN } from '../vocabulary/screen';
import { isModifierCaption, MAX_ITEM_PITCH, type ItemBlock } from './itemBlocks';
import { isModifierText, isWrappedLine } from './lineWrapping';
import { hasMultiplier, measureIndent, measureLinePitch, type OrderRow, type Price } from './orderRow';
import { hasContactDetail, isPersonName } from './personalData';
import { SEPARATOR_PATTERN } from './textRepair';

const MAX_NAME_LINE_COUNT = 6;
const MAX_BARE_QUANTITY = 20;

/** An item before the order's arithmetic has chosen among the readings of its price. */
export interface ItemDraft {
  nameRow: OrderRow;
  name: string;
  quantity: number | null;
  price: Price | null;
  modifiers: string[];
  /** The sum of the modifiers' prices, which some receipts leave out of the item's price. */
  modifiersCents: number;
  /** A price directly below the item's, which replaces it after a discount. */
  priceBelowCents: number | undefined;
}

function selectNameRows({ nameRow, followingRows, price }: ItemBlock, pageRight: number): OrderRow[] {
  const nameRows = [nameRow];
  const nearbyRows = followingRows.slice(0, 2 * MAX_NAME_LINE_COUNT);
  const nameRight = nameRow.frame.left + nameRow.frame.width;
  const controlLefts = nearbyRows.flatMap((row) =>
    row.quantity && !row.price ? (row.label ? (row.rightLimit ?? []) : row.left) : [],
  );
  const rightLimit = Math.min(
    nameRow.rightLimit ?? pageRight,
    ...controlLefts.filter((left) => left > nameRight),
  );
  let upperRow = nameRow;
  for (const [index, row] of nearbyRows.entries()) {
    // A base price in parentheses can end a name, but any other inline price marks a modifier.
    const isModifierPrice =
      row.price && (row.price.sign || (row.price.isInline && !row.price.isParenthesized));
    if (row.price && row.price !== price && (isModifierPrice || row.label === '')) break;
    if (row.label === '' || row.frame.left + row.frame.width < nameRow.left || row.frame.left > nameRight)
      continue;
    const isText =
      row.role === 'content' || (row.role === 'interface' && !CONTROL_PATTERN.test(row.normalizedLabel));
    if (
      !isText ||
      nameRows.length === MAX_NAME_LINE_COUNT ||
      !isWrappedLine(upperRow, row, rightLimit, nearbyRows[index + 1])
    )
      break;
    nameRows.push((upperRow = row));
  }
  return nameRows;
}

function selectModifierRows(
  { nameRow, followingRows }: ItemBlock,
  nameRows: readonly OrderRow[],
): OrderRow[] {
  const modifierRows: OrderRow[] = [];
  let upperRow = nameRow;
  for (const row of followingRows) {
    const pitch = measureLinePitch(upperRow, row);
    if (row.label !== '' && !nameRows.includes(row)) {
      if (row.frame.left + row.frame.width < nameRow.left) continue;
      if (
        !(row.role === 'content' || isModifierCaption(row)) ||
        pitch > MAX_ITEM_PITCH ||
        NOTE_PATTERN.test(row.label)
      )
        break;
      // A section's or a participant's heading is set apart, and no smaller than the names.
      const isHeading =
        (pitch > 1.9 || (row.role === 'content' && measureIndent(nameRow, row) < -1)) &&
        row.font.size > 0.95 * nameRow.font.size;
      if (isHeading && !isModifierText(row) && !row.price && measureIndent(nameRow, row) < 0.5) break;
      if (row.role === 'content') modifierRows.push(row);
    }
    upperRow = row;
  }
  return modifierRows;
}

/** Joins the lines of a wrapped list and splits it at its separators. */
function splitModifiers(rows: readonly OrderRow[], pageRight: number): string[] {
  const text = rows.map((row, index) => {
    const upperRow = rows[index - 1];
    const continuesList =
      upperRow &&
      !upperRow.price &&
      !row.isBulleted &&
      /[,·•]/.test(upperRow.label) &&
      upperRow.frame.width > 0.7 * (pageRight - upperRow.frame.left);
    return `${continuesList || upperRow?.label.endsWith(',') ? ' ' : ', '}${row.label}`;
  });
  return text
    .join('')
    .replace(/\(?\+? ?[$£€₹] ?\d+(?:\.\d+)?\)?/g, '')
    .split(SEPARATOR_PATTERN)
    .map((modifier) => modifier.trim())
    .filter((modifier) => /\p{L}{2}/u.test(modifier) && !/^(?:each|ea|[\d -]+k?cal\w*)\.?$/i.test(modifier))
    .filter(
      (modifier) => !isPersonName(modifier.replace(/^.*(?::|\bfor) /i, '')) && !hasContactDetail(modifier),
    );
}

function buildItemDraft(block: ItemBlock, pageRight: number): ItemDraft {
  const { nameRow, followingRows, price } = block;
  const nameRows = selectNameRows(block, pageRight);
  const modifierRows = selectModifierRows(block, nameRows);
  const lastRow = modifierRows[modifierRows.length - 1] ?? nameRows[nameRows.length - 1] ?? nameRow;
  // A count that starts a modifier, as in "2x Ranch", is not the item's quantity.
  const quantityRow = followingRows.find(
    (row) =>
      row.quantity !== null &&
      (!row.hasLeadingQuantity || row.role === 'interface' || row.left < nameRow.left - nameRow.font.size) &&
      measureLinePitch(lastRow, row) < 2 * MAX_ITEM_PITCH,
  );
  return {
    nameRow,
    name: nameRows
      .map((row) => row.label)
      .join(' ')
      .replace(/(\p{L}-) /gu, '$1'),
    quantity: nameRow.quantity ?? quantityRow?.quantity ?? null,
    price,
    modifiers: splitModifiers(modifierRows, pageRight),
    priceBelowCents: followingRows[0]?.price?.isInline ? undefined : followingRows[0]?.price?.readings[0],
    modifiersCents: sumCents(modifierRows.map((row) => row.price?.readings[0] ?? 0)),
  };
}

/** Reads the "2" of "2 Pad Thai" as a quantity when the list starts its rows with one, unlike "3 Birria Tacos". */
function splitBareQuantities(drafts: readonly ItemDraft[]): ItemDraft[] {
  const numbered = drafts.find((draft) => /^\d{1,2} /.test(draft.name));
  // A name whose quantity was read apart or lost starts one quantity's width further right.
  const followsQuantityColumn = ({ nameRow }: ItemDraft) =>
    numbered !== undefined && Math.abs(measureIndent(numbered.nameRow, nameRow) - 1.6) < 0.8;
  const separated =
    drafts.find((draft) => draft.nameRow.hasLeadingQuantity) ?? drafts.find(followsQuantityColumn);
  const startsWithNumber = (draft: ItemDraft) =>
    draft.nameRow.hasLeadingQuantity || (draft.quantity === null && /^\d{1,2} /.test(draft.name));
  if (drafts.filter(startsWithNumber).length <= 0.67 * drafts.length && !separated) return [...drafts];
  return drafts.map((draft) => {
    const match = (
      drafts.length > 1 || /^1 /.test(draft.name)
        ? /^([1-9]\d?) (?!pcs?\b|oz\b|lbs?\b)/i
        : LEADING_COUNT_PATTERN
    ).exec(draft.name);
    const isInNameColumn = separated && Math.abs(measureIndent(separated.nameRow, draft.nameRow)) < 0.5;
    if (!match || draft.quantity !== null || isInNameColumn || Number(match[1]) > MAX_BARE_QUANTITY)
      return draft;
    return { ...draft, name: draft.name.slice(match[0].length), quantity: Number(match[1]) };
  });
}

/** Removes the menu section from "Fries (Snacks & Fries)" when every name ends with one. */
function removeMenuCategories(drafts: readonly ItemDraft[]): ItemDraft[] {
  const suffixPattern = / ?\([^()\d]+\)$/;
  const suffixes = drafts.flatMap((draft) => suffixPattern.exec(draft.name)?.[0] ?? []);
  const hasCategories =
    suffixes.length === drafts.length &&
    (drafts.length > 1 || drafts.every((draft) => hasMultiplier(draft.nameRow))) &&
    suffixes.some((suffix) => MENU_CATEGORY_PATTERN.test(normalizeText(suffix)));
  return drafts.map((draft) =>
    hasCategories ? { ...draft, name: draft.name.replace(suffixPattern, '') } : draft,
  );
}

/** Reads the name, quantity and modifiers of each block. `pageRight` is the right edge of the screen's text. */
export function buildItemDrafts(blocks: readonly ItemBlock[], pageRight: number): ItemDraft[] {
  const drafts = blocks.map((block) => buildItemDraft(block, pageRight));
  return removeMenuCategories(splitBareQuantities(drafts)).filter((draft) =>
    /\p{L}\S?\p{L}/u.test(draft.name),
  );
}
