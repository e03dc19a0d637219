export const pool = {
  addHint: 'Elige un tamaño para agregar una piscina frente a la casa. Después podrás ajustarla y moverla.',
  presets: 'Tamaños de piscina',
  customSize: 'Tamaño a medida',
  dimensions: {
    widthM: 'Ancho',
    lengthM: 'Largo',
    depthM: 'Profundidad',
  },
  decrease: '{{dimension}}: reducir',
  increase: '{{dimension}}: aumentar',
  measurements: '{{volume}}\u00A0m³ de agua · a {{distance}} de la casa',
  overlap: 'La piscina se superpone con la casa. Muévela para guardar.',
  move: {
    left: 'Mover la piscina a la izquierda',
    right: 'Mover la piscina a la derecha',
    back: 'Mover la piscina hacia atrás',
    front: 'Mover la piscina hacia delante',
  },
  rotateClockwise: 'Girar la piscina a la derecha',
  rotateAnticlockwise: 'Girar la piscina a la izquierda',
  remove: 'Quitar la piscina',
};
