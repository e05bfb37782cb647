export type PhotoSubject = "document" | "cargo" | "tyre";

interface PhotoDrawing {
  width: number;
  height: number;
  svg: string;
}

function createDrawing(width: number, height: number, content: string): PhotoDrawing {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${width} ${height}" font-family="sans-serif">${content}</svg>`;
  return { width, height, svg };
}

function drawFormField(x: number, y: number, width: number, label: string, lines: string[]): string {
  const texts = lines.map(
    (line, index) =>
      `<text x="${x + 18}" y="${y + 84 + index * 42}" font-size="28" fill="#23272e">${line}</text>`,
  );
  return `<rect x="${x}" y="${y}" width="${width}" height="220" fill="none" stroke="#c2413b" stroke-width="3"/>
    <text x="${x + 18}" y="${y + 34}" font-size="20" fill="#c2413b">${label}</text>${texts.join("")}`;
}

function drawPallet(x: number): string {
  const boxes = [0, 1, 2].flatMap((row) =>
    [0, 1].map((column) => {
      const [left, top] = [x + column * 190, 400 + row * 190];
      return `<rect x="${left}" y="${top}" width="184" height="184" fill="${(row + column) % 2 ? "#c99a62" : "#d6aa73"}"/>
        <rect x="${left + 20}" y="${top + 116}" width="64" height="44" fill="#f4f1ea"/>`;
    }),
  );
  const blocks = [0, 157, 314].map((offset) => `<rect x="${x + offset}" y="992" width="60" height="40"/>`);
  return `${boxes.join("")}<g fill="#9a7546"><rect x="${x}" y="968" width="374" height="24"/>${blocks.join("")}</g>`;
}

const DOCUMENT = `<rect width="1200" height="1600" fill="#4a4038"/>
  <g transform="rotate(-2 600 800)">
    <rect x="104" y="114" width="1010" height="1400" fill="#2f2823"/>
    <rect x="90" y="96" width="1010" height="1400" fill="#f7f4ec"/>
    <text x="140" y="220" font-size="84" font-weight="bold" fill="#c2413b">CMR</text>
    <text x="1050" y="178" font-size="28" text-anchor="end" fill="#c2413b">International consignment note</text>
    <text x="1050" y="222" font-size="34" text-anchor="end" fill="#23272e">No. 048 217</text>
    ${drawFormField(140, 270, 455, "1 Sender", ["Example Foods", "Warehouse 3"])}
    ${drawFormField(595, 270, 455, "16 Carrier", ["Example Transport", "Trailer 2207"])}
    ${drawFormField(140, 490, 455, "2 Consignee", ["Example Retail", "Gate 4"])}
    ${drawFormField(595, 490, 455, "18 Reservations", ["None", "Seal 771 204 intact"])}
    ${drawFormField(140, 710, 910, "6 Goods", ["33 EUR pallets, packaged food", "Gross weight 21,400 kg", "Keep dry"])}
    ${drawFormField(140, 930, 910, "13 Sender's instructions", ["Exchange pallets one for one"])}
    ${drawFormField(140, 1150, 455, "23 Carrier's signature", [])}
    ${drawFormField(595, 1150, 455, "24 Goods received", [])}
    <g fill="none" stroke="#27479e" stroke-width="5" stroke-linecap="round">
      <path d="M190 1320c40-110 60-90 40-10s60-70 70-30 30 20 60-10 20 50 60 20 70-30 120-20"/>
      <rect x="680" y="1230" width="290" height="100" rx="12" transform="rotate(-7 825 1280)"/>
    </g>
    <text x="825" y="1295" font-size="42" font-weight="bold" text-anchor="middle" fill="#27479e"
      transform="rotate(-7 825 1280)">RECEIVED</text>
  </g>`;

const CARGO = `<rect width="1600" height="1200" fill="#8d949c"/>
  <path d="M0 0h1600l-170 150H170z" fill="#c5cad0"/>
  <rect x="170" y="150" width="1260" height="850" fill="#596068"/>
  <path d="M0 1200l170-220h1260l170 220z" fill="#5d4a37"/>
  ${[208, 613, 1018].map(drawPallet).join("")}
  <path d="M150 560L1450 600M150 850L1450 810" stroke="#2563c9" stroke-width="26"/>`;

const TYRE = `<rect width="1600" height="1200" fill="#aeb7bf"/>
  <rect y="860" width="1600" height="340" fill="#55595e"/>
  <rect y="1120" width="1600" height="26" fill="#e8e8e4"/>
  <rect width="1600" height="300" fill="#27415f"/>
  <path d="M440 1020c-70-40-40-120-40-380a400 400 0 0 1 800 0c0 260 30 340-40 380z" fill="#1b1c1e"/>
  <circle cx="800" cy="700" r="230" fill="#c4c8cc"/>
  <circle cx="800" cy="700" r="70" fill="#6b7076"/>
  <circle cx="800" cy="700" r="140" fill="none" stroke="#54595f" stroke-width="34" stroke-linecap="round"
    stroke-dasharray="0.1 87.86"/>
  <path d="M1050 470l50 70-34 16 66 84-30 14 44 70" fill="none" stroke="#8a8d90" stroke-width="12"/>`;

/** The pictures that stand in for a camera's photos. */
export const PHOTO_DRAWINGS: Record<PhotoSubject, PhotoDrawing> = {
  document: createDrawing(1200, 1600, DOCUMENT),
  cargo: createDrawing(1600, 1200, CARGO),
  tyre: createDrawing(1600, 1200, TYRE),
};
