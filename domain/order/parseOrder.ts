import { checkItemsAddUp } from './orderArithmetic';
import { detectAmountFormat, detectCurrency, type AmountFormat } from './parsing/amounts';
import { tightenFrames } from './parsing/fontMetrics';
import { extractHistoryCard } from './parsing/historyCard';
import { extractItems } from './parsing/items';
import { isMenuPage } from './parsing/itemSection';
import { selectOrderPanel } from './parsing/orderPanel';
import { reconcileSummary } from './parsing/reconciliation';
import { findRestaurant } from './parsing/restaurant';
import { groupLinesIntoRows } from './parsing/rowGrouping';
import { parseRow } from './parsing/rowParsing';
import { assignRowRoles } from './parsing/rowRoles';
import { repairRupeeSigns } from './parsing/rupeeRepair';
import { extractSummary } from './parsing/summary';
import { layOutText } from './parsing/textLayout';
import { normalizeLines } from './parsing/textRepair';
import type { ParsedOrder, TextLine } from './types';

function parseColumn(lines: readonly TextLine[], format: AmountFormat): ParsedOrder {
  const rows = assignRowRoles(
    groupLinesIntoRows(lines).flatMap((rowLines) => parseRow(rowLines, format) ?? []),
  );
  const summary = extractSummary(rows);
  const historyCard = summary.subtotal || summary.total ? null : extractHistoryCard(rows, format);
  const listedItems = isMenuPage(rows) ? { items: [], top: Infinity } : extractItems(rows, summary);
  const hasPricedItems = listedItems.items.some((item) => item.lineTotalCents !== null);
  const { items, top } = historyCard && !hasPricedItems ? historyCard : listedItems;
  const { subtotal, total } = reconcileSummary(
    { ...summary, total: summary.total ?? historyCard?.total ?? null },
    items,
  );
  // Without any price or item, a heading is no evidence of a restaurant.
  const restaurant = findRestaurant(
    rows,
    items.length > 0 || historyCard || rows.some((row) => row.price) ? top : -Infinity,
  );

  const fields = { restaurant, subtotal, total };
  return {
    restaurant: restaurant?.name ?? null,
    items,
    subtotalCents: subtotal.cents,
    totalCents: total.cents,
    currency: detectCurrency(lines),
    uncertainFields: (['restaurant', 'subtotal', 'total'] as const).filter(
      (field) => fields[field]?.isUncertain,
    ),
  };
}

/** Parses the recognized lines of an order screen, in any order. A field that is not on the screen is null. */
export function parseOrder(lines: readonly TextLine[]): ParsedOrder {
  const pageLines = tightenFrames(repairRupeeSigns(normalizeLines(lines)));
  const format = detectAmountFormat(pageLines);
  const panelLines = selectOrderPanel(pageLines, format);
  const panelOrder = panelLines && parseColumn(panelLines, format);
  const pageOrder = parseColumn(pageLines, format);
  // A panel whose items are missing or incomplete is a narrow summary under a wide list.
  const addsUp = (order: ParsedOrder) => checkItemsAddUp(order.items, order.subtotalCents);
  if (!panelOrder?.items.length || (addsUp(pageOrder) && !addsUp(panelOrder))) return pageOrder;
  if (panelOrder.restaurant) return panelOrder;
  const restaurantFields = pageOrder.restaurant ? (['restaurant'] as const) : [];
  return {
    ...panelOrder,
    restaurant: pageOrder.restaurant,
    uncertainFields: [...restaurantFields, ...panelOrder.uncertainFields],
  };
}

/** Parses an order that was shared or pasted as plain text. */
export const parseOrderText = (text: string): ParsedOrder => parseOrder(layOutText(text));
