import {
  type BadgePalette,
  buildRoundedRect,
  DIGIT_ADVANCE,
  DIGIT_PATHS,
  EMBLEM_COLORS,
  type EmblemLayer,
  FAMILY_ART,
  type MetalColors,
  METALS,
  RIBBON_PATH,
  RIBBON_STRIPE_PATH,
  TIER_ORNAMENTS,
} from '@/constants/badgeArt';
import type { BadgeDefinition } from '@/domain/badges';
import { buildHtml, type Html } from '@/services/documents/html';

function buildMirroredPair(leftSide: Html): Html {
  return buildHtml`${leftSide}<g transform="scale(-1 1)">${leftSide}</g>`;
}

function buildEmblemLayer(layer: EmblemLayer, palette: BadgePalette): Html {
  const color = layer.color === 'dark' ? palette.enamel[1] : palette[layer.color];
  const attributes = [
    layer.strokeWidth
      ? buildHtml` fill="none" stroke="${color}" stroke-width="${layer.strokeWidth}"`
      : buildHtml` fill="${color}"`,
    layer.opacity ? buildHtml` opacity="${layer.opacity}"` : null,
    layer.transform ? buildHtml` transform="${layer.transform}"` : null,
  ];
  return buildHtml`<path d="${layer.path}"${attributes}/>`;
}

function buildNumberPlate(threshold: number, [highlight, , shadow, engraving]: MetalColors): Html {
  const digits = [...String(threshold)].map(Number);
  const textWidth = digits.length * DIGIT_ADVANCE;
  const digitPaths = digits.map(
    (digit, index) =>
      buildHtml`<path d="${DIGIT_PATHS[digit]}" transform="translate(${index * DIGIT_ADVANCE - textWidth / 2 + 1.5} 33.5)"/>`,
  );
  const platePath = buildRoundedRect(-textWidth / 2 - 9, 28, textWidth + 18, 22, 11);
  return buildHtml`<path d="${platePath}" fill="${highlight}" stroke="${shadow}" stroke-width="2"/><g fill="none" stroke="${engraving}" stroke-width="2.3">${digitPaths}</g>`;
}

function buildGradient(id: string, colors: readonly string[]): Html {
  const stops = colors.map(
    (color, index) => buildHtml`<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return buildHtml`<linearGradient id="${id}" x1="0.2" y1="0" x2="0.8" y2="1">${stops}</linearGradient>`;
}

/**
 * Returns the art that both the screens and the PDF draw. `idPrefix` must be unique in the document,
 * because gradients are referenced by id. `palette` replaces the colors of the earned badge.
 */
export function buildBadgeSvg(
  { family, threshold, tier }: BadgeDefinition,
  idPrefix: string,
  palette: BadgePalette = {
    ...EMBLEM_COLORS,
    metal: METALS[tier ?? 'gold'],
    enamel: FAMILY_ART[family].enamel,
  },
): Html {
  const { framePath, emblem } = FAMILY_ART[family];
  const { sidePath, topPath } = TIER_ORNAMENTS[tier ?? 'bronze'];
  const [highlight, base, shadow] = palette.metal;
  const hasNumber = threshold > 1;
  const buildMetalPath = (path: string) =>
    buildHtml`<path d="${path}" fill="url(#${idPrefix}-metal)" stroke="${shadow}" stroke-width="0.8"/>`;
  const gradients = [
    buildGradient(`${idPrefix}-metal`, [highlight, base, shadow]),
    buildGradient(`${idPrefix}-bevel`, [shadow, base, highlight]),
    buildGradient(`${idPrefix}-enamel`, palette.enamel),
  ];
  const ribbon = buildHtml`<path d="${RIBBON_PATH}" fill="${palette.enamel[0]}"/><path d="${RIBBON_STRIPE_PATH}" stroke="${palette.enamel[1]}" stroke-width="2.4"/>`;
  const layers = [
    tier === null && buildMirroredPair(ribbon),
    sidePath && buildMirroredPair(buildMetalPath(sidePath)),
    buildMetalPath(framePath),
    buildHtml`<path d="${framePath}" transform="scale(0.89)" fill="url(#${idPrefix}-bevel)"/>`,
    buildHtml`<path d="${framePath}" transform="scale(0.83)" fill="url(#${idPrefix}-enamel)"/>`,
    buildHtml`<g transform="translate(0 ${hasNumber ? -2 : 0})">${emblem.map((layer) => buildEmblemLayer(layer, palette))}</g>`,
    topPath && buildMetalPath(topPath),
    hasNumber && buildNumberPlate(threshold, palette.metal),
  ];
  return buildHtml`<svg viewBox="-60 -60 120 120"><defs>${gradients}</defs><g stroke-linecap="round" stroke-linejoin="round">${layers}</g></svg>`;
}
