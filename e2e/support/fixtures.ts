// Plans and PDFs that the tests draw for themselves.
import sharp from 'sharp';

export type Corner = { x: number; y: number };
export type PlanFile = { name: string; mimeType: string; buffer: Buffer };

type PlanDrawing = {
  width?: number;
  height?: number;
  /** The middle line of the outer walls. By default, a rectangle that leaves an eighth of the sheet at each side. */
  outline?: Corner[];
  /** The sheet's colour; 'none' is transparent. */
  paper?: string;
};

export const rectangle = (left: number, top: number, right: number, bottom: number): Corner[] => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];

/** The outer walls of the default plan, which is 1200 px square. */
export const SQUARE_FLAT = rectangle(150, 150, 1050, 1050);

// On a sheet 900 square, which is stretched over the outline.
const INTERIOR = `
  <path d="M0 0H400V400H0Z M520 0H900V400H520Z" fill="#f6efe2"/>
  <path d="M400 0H520V260H400Z M620 600H900V900H620Z" fill="#e6eef2"/>
  <path d="M400 0V400H380 M300 400H0 M520 0V400H540 M620 400H900 M400 260H420 M500 260H520 M620 900V700 M620 620V600H900"
    fill="none" stroke="#333" stroke-width="7"/>
  <g fill="none" stroke="#777" stroke-width="1.5">
    <path d="M380 400V320A80 80 0 0 0 300 400 M540 400V320A80 80 0 0 1 620 400 M620 700H700A80 80 0 0 0 620 620"/>
    <path d="M100 20h180v220h-180Z M100 90h180 M115 35h65v40h-65Z M200 35h65v40h-65Z"/>
    <path d="M660 100h220v180h-220Z M810 100v180 M825 115h40v65h-40Z M825 200h40v65h-40Z"/>
    <path d="M25 560h80v260h-80Z M50 560v260 M50 647h55 M50 733h55 M160 640h70v110h-70Z"/>
    <path d="M820 615V820H635 M838 660h44v70h-44Z"/>
    <ellipse cx="460" cy="55" rx="22" ry="32"/><circle cx="460" cy="640" r="60"/>
    <circle cx="460" cy="555" r="18"/><circle cx="460" cy="725" r="18"/>
    <circle cx="375" cy="640" r="18"/><circle cx="545" cy="640" r="18"/>
    <circle cx="700" cy="858" r="16"/><circle cx="750" cy="858" r="16"/>
  </g>
  <g font-family="sans-serif" font-size="22" fill="#444" text-anchor="middle">
    <text x="190" y="300">BEDROOM</text><text x="740" y="340">BEDROOM</text><text x="460" y="170">BATH</text>
    <text x="220" y="520">LIVING</text><text x="730" y="770">KITCHEN</text>
  </g>`;

/** A furnished flat as a sharp image, to be saved in any format. */
export function drawPlan({ width = 1200, height = 1200, paper = 'white', ...drawing }: PlanDrawing = {}) {
  const { outline = rectangle(width / 8, height / 8, (width * 7) / 8, (height * 7) / 8) } = drawing;
  const [xs, ys] = [outline.map(({ x }) => x), outline.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [across, down] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const points = outline.map(({ x, y }) => `${x},${y}`).join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${paper}"/>
    <clipPath id="flat"><polygon points="${points}"/></clipPath>
    <g clip-path="url(#flat)">
      <g transform="translate(${left} ${top}) scale(${across / 900} ${down / 900})">${INTERIOR}</g>
    </g>
    <polygon points="${points}" fill="none" stroke="#222" stroke-width="${Math.max(width, height) / 100}"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** The type is left unknown, as the app goes by the bytes. */
export const asFile = (name: string, buffer: Buffer): PlanFile => ({
  name,
  mimeType: 'application/octet-stream',
  buffer,
});

/** A plan as a file to pick: a JPEG if its name says so, otherwise a PNG. */
export async function planFile({ name = 'Square flat.png', ...drawing }: PlanDrawing & { name?: string } = {}) {
  const plan = drawPlan(drawing);
  return asFile(name, await (/\.jpe?g$/i.test(name) ? plan.jpeg({ quality: 90 }) : plan.png()).toBuffer());
}

type PdfPage = {
  /** In points, before `rotate`. A4 landscape by default. */
  width?: number;
  height?: number;
  rotate?: 0 | 90 | 180 | 270;
  /** Red, green and blue, 0 to 255. Without it the page has no background at all. */
  paper?: [number, number, number];
  blank?: boolean;
};

function pageContent(
  { width, height, paper, blank }: Required<Pick<PdfPage, 'width' | 'height'>> & PdfPage,
  number: number,
) {
  const [x, y] = [width / 8, height / 8];
  const [background, ...drawing] = [
    paper ? `${paper.map((level) => (level / 255).toFixed(4)).join(' ')} rg 0 0 ${width} ${height} re f` : '',
    `0 g ${width / 120} w ${x} ${y} ${6 * x} ${6 * y} re S`,
    `0.25 w ${3 * x} ${y} m ${3 * x} ${7 * y} l ${3 * x} ${3 * y} m ${7 * x} ${3 * y} l S`,
    `BT /F1 ${y / 2} Tf ${x} ${y / 3} Td (Floor ${number}) Tj ET`,
  ];
  return [background, ...(blank ? [] : drawing)].join('\n');
}

/** A vector PDF. Each page has outer walls an eighth in from its edges, two hairlines and its number. */
export function pdfFile(pages: PdfPage[], { name = 'Brochure.pdf', locked = false } = {}): PlanFile {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${4 + 2 * index} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap(({ width = 842, height = 595, rotate = 0, ...look }, index) => {
      const content = pageContent({ width, height, ...look }, index + 1);
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Rotate ${rotate} ` +
          `/Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
  let text = '%PDF-1.4\n';
  const index = objects.map((object, at) => {
    const entry = `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${at + 1} 0 obj\n${object}\nendobj\n`;
    return entry;
  });
  // Password checks that the empty password does not meet, which is all that a reader can know without one.
  const hash = `<${'5a'.repeat(32)}>`;
  const lock = ` /ID [${hash} ${hash}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`;
  const size = objects.length + 1;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R${locked ? lock : ''} >>\nstartxref\n${text.length}\n%%EOF\n`;
  return asFile(name, Buffer.from(`${text}xref\n0 ${size}\n0000000000 65535 f \n${index.join('')}${trailer}`));
}
