import sharp from "sharp"

import { generateInteger } from "./random"

const WIDTH = 1200
const HEIGHT = 900

/** Coordinates are pixels from the centre of the tray. */
type Portion = {
  x: number
  y: number
  radius: number
  baseColor: string
  pieceCount: number
  /** Each piece is one of these SVG shapes. */
  shapes: string[]
}

function drawGrain(length: number, width: number, fill: string): string {
  return `<ellipse rx="${length}" ry="${width}" fill="${fill}" stroke="#2a1508" stroke-opacity=".22"/>
    <ellipse cy="${-width / 3}" rx="${length / 2}" ry="${width / 4}" fill="#fff" fill-opacity=".25"/>`
}

function drawMeat(fill: string): string {
  return `<path d="M-62-26Q-20-50 48-32Q76-4 54 28Q0 46-52 30Q-76 4-62-26" fill="${fill}" stroke="#2e1408" stroke-opacity=".6" stroke-width="4"/>
    <path d="M-38-22l14 44M-6-28l14 54M26-22l12 42" stroke="#2e1408" stroke-opacity=".45" stroke-width="7" stroke-linecap="round"/>`
}

function drawLeaf(fill: string): string {
  return `<path d="M-48 0Q-40-34-14-26Q4-44 22-24Q50-24 48 0Q48 28 20 24Q2 42-16 24Q-42 30-48 0" fill="${fill}" stroke="#2f6b1c" stroke-opacity=".5" stroke-width="2"/>
    <path d="M-40 0H34M-14 0l18-16M-4 0l18 16" stroke="#e4f5b8" stroke-opacity=".7" stroke-width="3"/>`
}

const TOMATO_SLICE = `<circle r="44" fill="#d62f1c" stroke="#9e1b0e" stroke-width="3"/>
  <circle r="23" fill="none" stroke="#f4823f" stroke-width="19" stroke-dasharray="21 8"/>`

function listPortions(meatColors: string[]): Portion[] {
  const beans = ["#7a3f22", "#93552f", "#5f2e18"]
  const rice = ["#fffdf6", "#f6f0df", "#fffaf0"]
  const farofa = ["#e9b949", "#f3d07a", "#c98f2b"]
  const lettuce = ["#6fb536", "#8ccb4a", "#559e2b"]
  return [
    {
      x: 150,
      y: -140,
      radius: 190,
      baseColor: "#6b3a1e",
      pieceCount: 320,
      shapes: beans.map((fill) => drawGrain(17, 10, fill)),
    },
    {
      x: -155,
      y: -100,
      radius: 215,
      baseColor: "#e3d9c0",
      pieceCount: 2200,
      shapes: rice.map((fill) => drawGrain(12, 4, fill)),
    },
    {
      x: 0,
      y: 245,
      radius: 125,
      baseColor: "#d9a63c",
      pieceCount: 900,
      shapes: farofa.map((fill) => drawGrain(5, 4, fill)),
    },
    {
      x: -190,
      y: 170,
      radius: 110,
      baseColor: "#3f7d22",
      pieceCount: 34,
      shapes: lettuce.map(drawLeaf),
    },
    {
      x: -170,
      y: 160,
      radius: 70,
      baseColor: "none",
      pieceCount: 3,
      shapes: [TOMATO_SLICE],
    },
    {
      x: 165,
      y: 110,
      radius: 125,
      baseColor: "none",
      pieceCount: 28,
      shapes: meatColors.map(drawMeat),
    },
  ]
}

function drawPortion(portion: Portion): string {
  const { x, y, radius, baseColor, pieceCount, shapes } = portion
  const pieces = Array.from({ length: pieceCount }, (_, index) => {
    // The square root spreads the pieces evenly over the disc.
    const distance = radius * Math.sqrt(generateInteger(0, 1000) / 1000)
    const transform = `rotate(${generateInteger(0, 359)}) translate(${distance}) rotate(${generateInteger(0, 359)})`
    return `<g transform="${transform}">${shapes[index % shapes.length]}</g>`
  })
  return `<g transform="translate(${x} ${y})"><circle r="${radius}" fill="${baseColor}"/>${pieces.join("")}</g>`
}

function drawTable(color: string): string {
  const grainLines = Array.from(
    { length: 90 },
    () =>
      `<path d="M0 ${generateInteger(0, HEIGHT)}q600 ${generateInteger(-24, 24)} ${WIDTH} 0" stroke-width="${generateInteger(1, 6)}"/>`
  )
  return `<rect width="100%" height="100%" fill="${color}"/>
    <g fill="none" stroke="#000" stroke-opacity=".07">${grainLines.join("")}</g>`
}

const TABLE_COLORS = ["#a9784a", "#3f6f8f", "#c8b08a", "#5d6b4a"]
const BEEF_COLORS = ["#7b4526", "#8d5430", "#693a20"]
const CHICKEN_COLORS = ["#d08f3e", "#e0a755", "#bd7a2f"]

/** A JPEG of a foil tray seen from above. `variant` sets its table and meat. */
export function drawMealPhoto(variant: number): Promise<Buffer> {
  const portions = listPortions(variant % 3 ? BEEF_COLORS : CHICKEN_COLORS)
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="foil" x2="1" y2="1">
      <stop stop-color="#fafbfc"/><stop offset=".5" stop-color="#aeb4bb"/><stop offset="1" stop-color="#e6e9ec"/>
    </linearGradient>
    <radialGradient id="outerShadow"><stop offset=".85" stop-opacity=".5"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <radialGradient id="innerShadow"><stop offset=".75" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></radialGradient>
    <clipPath id="tray"><circle r="340"/></clipPath>
    ${drawTable(String(TABLE_COLORS[variant % TABLE_COLORS.length]))}
    <g transform="translate(${generateInteger(560, 640)} ${generateInteger(430, 470)})">
      <circle cx="18" cy="26" r="430" fill="url(#outerShadow)"/>
      <circle r="390" fill="url(#foil)"/>
      <circle r="358" fill="none" stroke="#7d848c" stroke-opacity=".45" stroke-width="36" stroke-dasharray="3 9"/>
      <g clip-path="url(#tray)" transform="rotate(${generateInteger(0, 359)})">
        <circle r="340" fill="#6b3a1e"/>${portions.map(drawPortion).join("")}
      </g>
      <circle r="340" fill="url(#innerShadow)"/>
    </g>
  </svg>`
  return sharp(Buffer.from(svg)).jpeg().toBuffer()
}
