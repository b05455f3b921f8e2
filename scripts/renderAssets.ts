// Renders every bitmap under assets/ from the drawings in assets/fruits/source/.
import { PIECE_SHAPES } from '@/catalog/pieceShapes';
import { PIECE_STYLES, type PieceStyle } from '@/catalog/pieceStyles';
import { sumNumbers } from '@/domain/numbers';

import { renderAppIcons } from './assets/appIcons';
import { loadDrawing } from './assets/drawings';
import { writeAsset } from './assets/files';
import { renderMint, renderPiece } from './assets/pieces';
import { renderPortrait } from './assets/portraits';

async function writeFruitBitmaps(fruitId: string, style: PieceStyle): Promise<number> {
  const drawing = await loadDrawing(fruitId);
  const piece = await renderPiece(drawing, PIECE_SHAPES[style.shapeName].metrics.full.length);
  const portrait = await renderPortrait(drawing, style.portrait);
  const pieceBytes = await writeAsset(`fruits/pieces/${fruitId}.webp`, piece);
  const portraitBytes = await writeAsset(`fruits/portraits/${fruitId}.webp`, portrait);
  return pieceBytes + portraitBytes;
}

async function writeMintBitmap(): Promise<number> {
  return writeAsset('fruits/pieces/mint.webp', await renderMint(await loadDrawing('mint')));
}

async function renderAssets(): Promise<void> {
  const byteCounts = await Promise.all([
    ...Object.entries(PIECE_STYLES).map(([fruitId, style]) => writeFruitBitmaps(fruitId, style)),
    writeMintBitmap(),
  ]);
  console.log(`Fruit bitmaps: ${sumNumbers(byteCounts)} bytes`);

  for (const [fileName, content] of Object.entries(await renderAppIcons())) {
    await writeAsset(`app/${fileName}`, content);
  }
}

renderAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
