interface Palette {
  background: string;
  foreground: string;
  accent: string;
}

interface ClothPatternOptions {
  width: number;
  height: number;
  /** The side of one repeat, in the units of `width`. */
  tileSize?: number;
  /** Must be unique among the drawings of one document. */
  patternId?: string;
}

const PALETTES: [Palette, ...Palette[]] = [
  { background: '#6E1F2B', foreground: '#E9C584', accent: '#1D2B50' },
  { background: '#1F3A5F', foreground: '#F1E6D0', accent: '#B5492F' },
  { background: '#2F5D50', foreground: '#EEDDB0', accent: '#D19F3A' },
  { background: '#4B2C4F', foreground: '#EBD3A8', accent: '#C9718B' },
  { background: '#C8922B', foreground: '#FBF0D3', accent: '#6B2A20' },
  { background: '#EBD0C5', foreground: '#A4524A', accent: '#6E8560' },
  { background: '#14595F', foreground: '#F3E3BE', accent: '#D9764A' },
  { background: '#A4472A', foreground: '#F7E4C4', accent: '#27323F' },
  { background: '#F1E7D2', foreground: '#2C4770', accent: '#C0863A' },
  { background: '#26221F', foreground: '#D9B770', accent: '#9C2F35' },
  { background: '#9B2450', foreground: '#F6D9A0', accent: '#1F5C55' },
];

/** Motifs are drawn around the origin and positioned on a tile of 100 by 100 units. */
function positionMotif(motif: string, x: number, y: number, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${motif}</g>`;
}

function repeatAtCorners(motif: string): string {
  return [0, 100].map((x) => positionMotif(motif, x, 0) + positionMotif(motif, x, 100)).join('');
}

function repeatAtEdges(motif: string): string {
  return [0, 100]
    .map((edge) => positionMotif(motif, edge, 50) + positionMotif(motif, 50, edge))
    .join('');
}

function drawDot(radius: number, fill: string): string {
  return `<circle r="${radius}" fill="${fill}"/>`;
}

function drawDiamond(radius: number, fill: string): string {
  return `<path d="M0 ${-radius}L${radius} 0 0 ${radius} ${-radius} 0Z" fill="${fill}"/>`;
}

function drawStitch(shape: string, stroke: string): string {
  return `<${shape} fill="none" stroke="${stroke}" stroke-width="1.6" stroke-dasharray="4 3.07"/>`;
}

function drawFlower(petalCount: number, radius: number, fill: string): string {
  const petals = Array.from({ length: petalCount }, (_, index) => {
    const getPoint = (petalOffset: number, radiusRatio: number): string => {
      const angle = ((index + petalOffset) * 2 * Math.PI) / petalCount;
      const distance = radius * radiusRatio;
      return `${(distance * Math.sin(angle)).toFixed(1)} ${(-distance * Math.cos(angle)).toFixed(1)}`;
    };
    const base = getPoint(0, 0.22);
    return `M${base}Q${getPoint(-0.48, 0.76)} ${getPoint(0, 1)}Q${getPoint(0.48, 0.76)} ${base}`;
  });
  return `<path d="${petals.join('')}" fill="${fill}"/>`;
}

function drawAjrak({ foreground, accent }: Palette): string {
  return (
    positionMotif(drawFlower(8, 32, foreground) + drawDot(5, accent), 50, 50) +
    repeatAtCorners(
      drawDot(15, accent) + drawStitch('circle r="18"', foreground) + drawFlower(6, 9, foreground),
    ) +
    repeatAtEdges(drawDiamond(4, foreground))
  );
}

function drawPaisley({ foreground, accent }: Palette): string {
  const paisley =
    `<path d="M0 22C-20 22-22-2-7-12 1-17 5-22 1-28 17-22 18-4 17 5 16 15 10 22 0 22Z" fill="none" stroke="${foreground}" stroke-width="2"/>` +
    positionMotif(drawDot(10, accent) + drawFlower(6, 9, foreground), 0, 6) +
    positionMotif(drawDot(2, foreground), 7, -11);
  const sprig = drawFlower(5, 8, foreground) + drawDot(1.5, accent);
  return (
    positionMotif(paisley, 25, 30) +
    positionMotif(paisley, 75, 70, 180) +
    positionMotif(sprig, 75, 22) +
    positionMotif(sprig, 25, 78)
  );
}

function drawLattice({ foreground, accent }: Palette): string {
  return (
    drawStitch('path d="M50 0L100 50 50 100 0 50Z"', foreground) +
    positionMotif(drawDiamond(19, accent) + drawDiamond(7, foreground), 50, 50) +
    repeatAtCorners(drawFlower(4, 24, foreground) + drawDot(3.5, accent))
  );
}

function drawBlockPrint({ foreground, accent }: Palette): string {
  const plant =
    `<path d="M0 6V28" stroke="${accent}" stroke-width="2"/>` +
    `<path d="M0 26Q-14 26-16 13-3 14 0 26Q14 26 16 13 3 14 0 26" fill="${accent}"/>` +
    drawFlower(7, 17, foreground) +
    drawDot(3, accent);
  const dot = drawDiamond(3.5, foreground);
  return (
    positionMotif(plant, 25, 20) +
    positionMotif(plant, 75, 70) +
    positionMotif(dot, 75, 25) +
    positionMotif(dot, 25, 75)
  );
}

function drawBorder({ foreground, accent }: Palette): string {
  const rosette = drawFlower(8, 19, foreground) + drawDot(3, accent);
  return (
    `<rect x="8" width="30" height="100" fill="${accent}"/>` +
    drawStitch('path d="M3 0V100M43 0V100"', foreground) +
    [12.5, 37.5, 62.5, 87.5].map((y) => positionMotif(drawDiamond(8, foreground), 23, y)).join('') +
    positionMotif(rosette, 73, 25) +
    positionMotif(rosette, 73, 75)
  );
}

const PRINTS = [drawAjrak, drawPaisley, drawLattice, drawBlockPrint, drawBorder] as const;

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), 0x01000193) >>> 0,
    0x811c9dc5,
  );
}

/** Returns an SVG document of printed cloth. The same `seed` gives the same print and colours. */
export function drawClothPattern(
  seed: string,
  { width, height, tileSize = width / 4, patternId = 'cloth' }: ClothPatternOptions,
): string {
  // The two lengths are coprime, so every pairing of print and palette occurs.
  const hash = hashText(seed);
  const palette = PALETTES[hash % PALETTES.length] ?? PALETTES[0];
  const drawPrint = PRINTS[hash % PRINTS.length] ?? PRINTS[0];
  const size = `width="${width}" height="${height}"`;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice">` +
    `<defs><pattern id="${patternId}" width="${tileSize}" height="${tileSize}" patternUnits="userSpaceOnUse">` +
    `<g transform="scale(${tileSize / 100})">${drawPrint(palette)}</g></pattern></defs>` +
    `<rect ${size} fill="${palette.background}"/><rect ${size} fill="url(#${patternId})"/></svg>`
  );
}
