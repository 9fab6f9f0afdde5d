// Usage: npx tsx scripts/art/generateArt.ts [CATEGORY…] [identity]. Without arguments it generates every asset.
import path from 'node:path';
import { z } from 'zod';
import { DISH_CATEGORIES, type DishCategory } from '@/domain/recipe/dishCategories';
import { DISH_DRAWINGS } from './dishDrawings';
import { IDENTITY_IMAGES } from './identity';
import { seedRandomSequence } from './primitives';
import { renderSvg } from './renderSvg';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const DISH_PICTURE_SIZE = 768;
const TARGETS = [...DISH_CATEGORIES, 'identity'] as const;

async function writeDishPicture(category: DishCategory): Promise<void> {
  seedRandomSequence(category);
  const { size } = await renderSvg(DISH_DRAWINGS[category](), DISH_PICTURE_SIZE)
    .webp({ quality: 76, alphaQuality: 90, smartSubsample: true })
    .toFile(path.join(ASSET_DIRECTORY, 'dishes', `${category}.webp`));
  console.log(`${category}.webp: ${size} bytes`);
}

async function writeIdentityImages(): Promise<void> {
  for (const { name, size, shape, isOpaque } of IDENTITY_IMAGES) {
    const image = renderSvg(shape, size);
    // The App Store rejects an icon that has an alpha channel.
    if (isOpaque) image.removeAlpha();
    const output = await image.toFile(path.join(ASSET_DIRECTORY, 'identity', `${name}.png`));
    console.log(`${name}.png: ${output.size} bytes`);
  }
}

async function generateArt(targetNames: string[]): Promise<void> {
  const targets = z.array(z.enum(TARGETS)).safeParse(targetNames.length > 0 ? targetNames : TARGETS);
  if (!targets.success) {
    console.error(z.prettifyError(targets.error));
    process.exit(1);
  }
  for (const target of targets.data) {
    await (target === 'identity' ? writeIdentityImages() : writeDishPicture(target));
  }
}

void generateArt(process.argv.slice(2));
