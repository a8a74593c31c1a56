import { cropBox, type Figure, type PlanCrop } from './figure';
import type { ReportFonts } from './fonts';
import { sceneSvg } from './scene-svg';

/** What a document carries inside it. */
export type Embedded = { fonts: ReportFonts; crop: PlanCrop | null };

const IMAGE_ID = 'plan-image';

/** The plan's image, once for all the figures of a document. */
export function imageDefinition(crop: PlanCrop | null): string {
  if (!crop) return '';
  const { width, height } = crop.region;
  const size = `width="${width}" height="${height}" preserveAspectRatio="none"`;
  return `<defs><image id="${IMAGE_ID}" ${size} xlink:href="${crop.uri}"/></defs>`;
}

/** SVG elements in the figure's own units. They reach past its edges, so the `<svg>` round them must clip. */
export function figureSvg(figure: Figure, crop: PlanCrop | null): string {
  const box = crop && cropBox(figure, crop);
  const transform = box && `translate(${box.x} ${box.y}) scale(${figure.camera.zoom})`;
  const image = transform ? `<use xlink:href="#${IMAGE_ID}" transform="${transform}"/>` : '';
  return `${image}\n<g stroke-linejoin="round">${sceneSvg(figure.scene)}</g>`;
}
