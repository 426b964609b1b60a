// [colour, x, y, width, height] on a 900 × 1200 picture: a parcel in front of a door.
const RECTANGLES = [
  ['#D9CDB8', 0, 0, 900, 860],
  ['#EFE8DA', 150, 0, 600, 860],
  ['#2F5D62', 190, 0, 520, 860],
  ['#274E52', 240, 60, 180, 330],
  ['#274E52', 480, 60, 180, 330],
  ['#274E52', 240, 470, 180, 320],
  ['#274E52', 480, 470, 180, 320],
  ['#D8B25A', 380, 415, 140, 30],
  ['#9A968F', 0, 860, 900, 340],
  ['#B4B0A8', 110, 840, 680, 70],
  ['#6E6B66', 265, 985, 400, 28],
  ['#B98B55', 270, 720, 370, 280],
  ['#D0A56F', 270, 680, 370, 44],
  ['#E3CBA0', 430, 680, 50, 130],
  ['#F7F4EC', 300, 870, 150, 100],
  ...[0, 9, 14, 26, 38, 44, 58, 63, 75, 88, 94, 108].map(offset => [
    '#222',
    316 + offset,
    890,
    4,
    60,
  ]),
];

export function drawParcelScene(context) {
  for (const [color, ...bounds] of RECTANGLES) {
    context.fillStyle = color;
    context.fillRect(...bounds);
  }
}
