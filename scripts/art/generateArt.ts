import path from 'node:path';
import { DISH_DRAWINGS } from './dishDrawings';
import { seedRandomSequence } from './primitives';
import { renderSvg } from './renderSvg';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');

async function generateArt(names: string[]): Promise<void> {
  for (const [category, drawDish] of Object.entries(DISH_DRAWINGS)) {
    if (names.length > 0 && !names.includes(category)) continue;
    seedRandomSequence(category);
    const { size } = await renderSvg(drawDish(), 768)
      .webp({ quality: 72, alphaQuality: 80, smartSubsample: true })
      .toFile(path.join(ASSET_DIRECTORY, 'dishes', `${category}.webp`));
    console.log(`${category}: ${size} bytes`);
  }
}

void generateArt(process.argv.slice(2));
