import { readFileSync } from 'node:fs';
import type { Browser } from '@playwright/test';
import type { TextLine } from '@/domain/order/types';

export interface Theme {
  width: number;
  pixelRatio: number;
  fontFamily: string;
  fontSize: number;
  /** The size of modifiers and captions, in em. */
  smallFontSize: number;
  lineHeight: number;
  /** The padding of an item and the gap between cells, in CSS pixels. */
  spacing: number;
  accentColor: string;
  isDark: boolean;
  isPhone: boolean;
}

export const BUNDLED_FONT_FAMILY = 'Be Vietnam Pro';

const FONT_FACES = ['400Regular', '600SemiBold'].map((style) => {
  const path = require.resolve(`@expo-google-fonts/be-vietnam-pro/${style}/BeVietnamPro_${style}.ttf`);
  const source = `url(data:font/ttf;base64,${readFileSync(path, 'base64')})`;
  return `@font-face { font-family: '${BUNDLED_FONT_FAMILY}'; font-weight: ${parseInt(style, 10)}; src: ${source} }`;
});

const STATUS_BAR = `<div class="row middle bold" style="font-size:15px;padding:16px 12px 14px"><div class="grow">6:41</div>
  <svg width="52" height="13" fill="currentColor"><path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z"/>
  <rect x="26.5" y=".5" width="22" height="11" rx="3" fill="none" stroke="currentColor"/><rect x="28" y="2" width="15" height="8" rx="2"/></svg></div>`;

function renderStyles({ isDark, spacing, accentColor, ...theme }: Theme): string {
  const [background, text, muted, surface] = isDark
    ? ['#151517', '#f4f4f5', '#a1a1aa', '#2c2c30']
    : ['#ffffff', '#18181b', '#6f6f78', '#f0f0f2'];
  return `${theme.fontFamily === BUNDLED_FONT_FAMILY ? FONT_FACES.join('') : ''}
    body { margin: 0; padding: 0 18px 28px; background: ${background}; color: ${text};
      font: ${theme.fontSize}px/${theme.lineHeight} '${theme.fontFamily}', sans-serif }
    hr { border: 0; border-top: 1px solid ${isDark ? '#38383d' : '#e2e2e6'}; margin: 12px 0 }
    .row { display: flex; gap: ${spacing + 2}px; padding: ${spacing / 2 - 1}px 0; align-items: flex-start }
    .middle { align-items: center } .spaced { padding: ${spacing}px 0 }
    .grow { flex: 1; min-width: 0 } .fixed { flex: none } .center { text-align: center } .right { text-align: right }
    .bold, b { font-weight: 600 } .small { font-size: ${theme.smallFontSize}em }
    .muted { color: ${muted} } .accent { color: ${accentColor} } .positive { color: #1f9d55 }
    .title { font-size: 1.6em; font-weight: 600; line-height: 1.2; margin: 8px 0 4px }
    .heading { font-size: 1.15em; font-weight: 600; margin: 14px 0 6px }
    .pill { display: inline-block; background: ${surface}; border-radius: 99px; padding: 4px 12px }
    .stepper { display: inline-flex; gap: ${spacing + 4}px }
    .box { display: inline-block; min-width: 1.5em; text-align: center; background: ${surface}; border-radius: 4px }
    .outlined { background: none; border: 1px solid ${muted} }
    .icon { display: inline-block; width: 1.2em; font-size: .7em; line-height: 1.2; text-align: center; border: 1px solid; border-radius: 50%; color: ${muted} }
    .card { background: ${surface}; border-radius: 14px; padding: 12px 14px; margin: 12px 0 }
    .sheet { background: ${background}; padding: 16px 18px; border-radius: 16px; box-shadow: 0 0 0 2000px #0009; position: relative }
    .button { background: ${accentColor}; color: #fff; font-weight: 600; border-radius: 99px; padding: 13px 22px; margin-top: 18px }`;
}

/** Runs in the page. Returns each rendered line with its line box, which is taller than its ink. */
function collectTextLines(): TextLine[] {
  const lines: TextLine[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    for (const word of (walker.currentNode.textContent ?? '').matchAll(/[^\s-]+-?|-/g)) {
      range.setStart(walker.currentNode, word.index);
      range.setEnd(walker.currentNode, word.index + word[0].length);
      const { left, top, width, height } = range.getBoundingClientRect();
      const line = lines[lines.length - 1];
      const gap = line ? left - line.frame.left - line.frame.width : Infinity;
      if (line && Math.abs(top - line.frame.top) < 2 && Math.abs(gap) < 0.6 * height) {
        line.text += (gap > 1 ? ' ' : '') + word[0];
        line.frame.width += gap + width;
      } else {
        lines.push({ text: word[0], frame: { left, top, width, height } });
      }
    }
  }
  return lines;
}

/** Renders `sections` as one screen, as tall as its content. */
export async function renderScreenshot(
  browser: Browser,
  sections: readonly string[],
  theme: Theme,
): Promise<{ png: Buffer; lines: TextLine[] }> {
  const page = await browser.newPage({
    viewport: { width: theme.width, height: 844 },
    deviceScaleFactor: theme.pixelRatio,
  });
  await page.setContent(
    `<!doctype html><style>${renderStyles(theme)}</style>${theme.isPhone ? STATUS_BAR : '<br>'}${sections.join('')}`,
  );
  await page.evaluate('document.fonts.ready');
  const png = await page.screenshot({ fullPage: true });
  const lines = await page.evaluate(collectTextLines);
  await page.close();
  return { png, lines };
}
