export const pool = {
  addHint: 'Pick a size to add a pool in front of the house. You can resize it and move it afterwards.',
  presets: 'Pool sizes',
  customSize: 'Custom size',
  dimensions: {
    widthM: 'Width',
    lengthM: 'Length',
    depthM: 'Depth',
  },
  decrease: '{{dimension}}: decrease',
  increase: '{{dimension}}: increase',
  measurements: '{{volume}}\u00A0m³ of water · {{distance}} from the house',
  overlap: 'The pool overlaps the house. Move it to save.',
  move: {
    left: 'Move pool left',
    right: 'Move pool right',
    back: 'Move pool back',
    front: 'Move pool forward',
  },
  rotateClockwise: 'Turn pool clockwise',
  rotateAnticlockwise: 'Turn pool anticlockwise',
  remove: 'Remove pool',
};
