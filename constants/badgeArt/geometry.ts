// SVG path builders. The origin is the badge's centre, and angles are degrees clockwise from the top.

type Point = [x: number, y: number];

export function getPolarPoint(radius: number, angle: number, [x, y]: Point = [0, 0]): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildCircle(radius: number, [x, y]: Point = [0, 0]): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function buildRoundedRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}Z`;
}

/** Vertices cycle through `radii`, so two radii make a star. `cornerRatio` of each edge's end is rounded. */
export function buildPolygon(
  vertexCount: number,
  radii: number[],
  cornerRatio: number,
  center?: Point,
): string {
  const getVertex = (index: number) =>
    getPolarPoint(radii.at(index % radii.length)!, (360 * index) / vertexCount, center);
  const corners = Array.from({ length: vertexCount }, (_, index) => {
    const [x, y] = getVertex(index);
    const [start, end] = [getVertex(index - 1), getVertex(index + 1)].map(([otherX, otherY]) =>
      formatPoint([x + (otherX - x) * cornerRatio, y + (otherY - y) * cornerRatio]),
    );
    return `${start}Q${formatPoint([x, y])} ${end}`;
  });
  return `M${corners.join('L')}Z`;
}

export function buildScallopedCircle(lobeCount: number, radius: number, lobeRadius: number): string {
  const points = Array.from({ length: lobeCount + 1 }, (_, index) =>
    formatPoint(getPolarPoint(radius, (360 * (index + 0.5)) / lobeCount)),
  );
  return `M${points.join(`A${lobeRadius} ${lobeRadius} 0 0 1 `)}Z`;
}

export function buildRays(angles: number[], radii: [inner: number, outer: number], center: Point): string {
  return angles
    .map((angle) => `M${radii.map((radius) => formatPoint(getPolarPoint(radius, angle, center))).join('L')}`)
    .join('');
}

/** A pointed oval that extends `length` from `base` toward `angle`. */
export function buildGrain(base: Point, angle: number, length: number): string {
  const [left, right] = [-38, 38].map((offset) =>
    formatPoint(getPolarPoint(length * 0.62, angle + offset, base)),
  );
  return `M${formatPoint(base)}Q${left} ${formatPoint(getPolarPoint(length, angle, base))}Q${right} ${formatPoint(base)}Z`;
}
