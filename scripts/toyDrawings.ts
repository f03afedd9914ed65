/** The toys that Fluent Emoji lacks, on its grid of 32 and in its flat colours. */
import type { ToyId } from "@/src/domain/toys";

import { emoji, svg } from "./drawings";

const block = (x: number, y: number, width: number, height: number, fill: string, corner = 0.6) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

const dot = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const stroke = (path: string, width: number, colour: string) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const bothSides = (left: string) => `${left}<g transform="matrix(-1 0 0 1 32 0)">${left}</g>`;

const brick = (x: number, y: number, face: string, shade: string) => [
  ...[1.6, 8.4].map((stud) => block(x + stud, y - 2, 3.6, 3, shade)),
  block(x, y, 13.6, 8, shade, 1),
  block(x, y, 13.6, 6.8, face, 1),
];

const SKIN = "#F3AD61";
const HAIR = "#7D4533";

const DRAWN: Partial<Record<ToyId, string[]>> = {
  doll: [
    bothSides(
      stroke("M13.8 24V28.5M13 16L8.6 20", 2.3, SKIN) + block(11.4, 28, 3.8, 2.4, "#CA0B4A", 1.2),
    ),
    `<path d="M13 14H19L23.4 24.4Q16 27 8.6 24.4Z" fill="#FF6DC6"/>`,
    stroke("M9.2 24.2Q16 26.4 22.8 24.2", 1.3, "#F70A8D"),
    bothSides(dot(12.6, 15.8, 1.8, "#FF6DC6") + dot(8.2, 8.6, 2.7, HAIR)),
    dot(16, 7.8, 6.2, HAIR),
    `<path d="M11 8.2Q14.6 7.6 16 5Q17.4 7.6 21 8.2V9.6Q20.6 14.4 16 14.6Q11.4 14.4 11 9.6Z" fill="${SKIN}"/>`,
    bothSides(
      dot(13.9, 9.8, 0.8, "#321B41") +
        dot(12.8, 11.6, 0.9, "#FF8687") +
        dot(10, 6.2, 1.3, "#F70A8D"),
    ),
    stroke("M14.8 12Q16 13.2 17.2 12", 0.6, "#990838"),
    dot(16, 17.6, 0.7, "#FFFFFF"),
    dot(16, 20.2, 0.7, "#FFFFFF"),
  ],
  "building-bricks": [
    ...brick(2.2, 21.5, "#00A6ED", "#0074BA"),
    ...brick(16.2, 21.5, "#00D26A", "#008463"),
    ...brick(9.2, 13.5, "#FCD53F", "#FFB02E"),
    ...brick(2.4, 5.5, "#F8312F", "#CA0B4A"),
  ],
  "dolls-house": [
    block(22, 3.5, 3, 6, "#8D65C5"),
    `<path d="M4.5 12L16 3.5L27.5 12V30H4.5Z" fill="#FF6DC6"/>`,
    stroke("M3 12.5L16 3L29 12.5", 2.4, "#8D65C5"),
    dot(16, 9, 1.9, "#FFFFFF"),
    bothSides(block(6.2, 13.2, 9.1, 7, "#FFF4DC") + block(6.2, 21.5, 9.1, 7, "#FFF4DC")),
    block(7.8, 17.4, 6, 1.8, "#00A6ED"),
    stroke("M7.7 16V19.7M13.8 17.4V19.7M8 25.4H13.5M9 25.4V28M12.5 25.4V28M21.2 17V19.7", 1, HAIR),
    `<path d="M20 14.4H22.4L23.6 17.2H18.8Z" fill="#FFB02E"/>`,
    dot(10.8, 23.9, 1, "#F8312F"),
    block(18.8, 24, 5, 3, "#00D26A", 1),
    block(17.8, 26, 7, 2.5, "#008463", 1),
  ],
};

export function toyDrawing(toy: ToyId) {
  const shapes = DRAWN[toy];
  return shapes ? svg(32, 32, shapes.join("")) : emoji(toy);
}
