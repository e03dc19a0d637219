import type { Role } from '../sourceModel.ts';

// English and Spanish, singular and without accents. The first role that matches wins, so a role comes
// before those that qualify it: "Terrace railing" is a railing and "Roof beam" is roof.
const KEYWORDS_BY_ROLE: [Role, string][] = [
  [
    'furniture',
    `furniture furnishing sofa couch bed table chair stool desk cabinet wardrobe shelf shelves counter countertop
     appliance fridge refrigerator stove oven sink toilet bathtub shower lamp rug mueble mobiliario cama mesa
     silla sillon armario estante encimera refrigerador nevera horno lavabo inodoro ducha lampara alfombra`,
  ],
  ['door', 'door puerta porton'],
  ['railing', 'railing handrail balustrade baluster guardrail baranda barandilla barandal pasamano'],
  ['window', 'window glazing glass skylight mullion ventana ventanal vidrio cristal'],
  ['stair', 'stair staircase stairway step tread riser escalera escalon peldano'],
  [
    'foundation',
    'foundation footing pier pile plinth fundacion cimiento cimentacion sobrecimiento zapata pilote radier',
  ],
  [
    'roof',
    `roof roofing rafter truss purlin gutter fascia soffit eave ridge chimney techo techumbre tejado teja cubierta
     cercha alero canaleta canalon cumbrera chimenea`,
  ],
  ['framing', 'framing stud beam joist post column pillar viga vigueta pilar columna poste entramado'],
  ['terrace', 'terrace deck decking porch patio veranda balcony terraza porche balcon'],
  [
    'finish',
    'ceiling trim skirting baseboard molding moulding downspout downpipe cielo moldura zocalo guardapolvo',
  ],
  ['cladding', 'cladding siding stucco drywall plasterboard facade revestimiento estuco fachada'],
  ['wall', 'wall partition gable muro pared tabique hastial'],
  ['floor', 'floor flooring slab piso losa forjado solera'],
  [
    'terrain',
    `terrain topography toposurface toposolid site ground grass lawn landscape tree bush hedge fence road driveway
     terreno topografia pasto cesped arbol arbusto seto cerco valla calle`,
  ],
];

const ROLE_PATTERNS = KEYWORDS_BY_ROLE.map(([role, keywords]) => ({
  role,
  pattern: new RegExp(`\\b(${keywords.split(/\s+/).join('|')})(e?s)?\\b`),
}));

function splitWords(name: string): string {
  return name
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ');
}

export function findRoleByName(name: string): Role {
  const words = splitWords(name);
  return ROLE_PATTERNS.find(({ pattern }) => pattern.test(words))?.role ?? 'unknown';
}

/** Returns "Kitchen" for "Room: Kitchen", and null for a name without that prefix. */
export function parseRoomName(nodeName: string): string | null {
  return /^(?:room|recinto)\s*:\s*(.+?)(?:\.\d{3})?$/i.exec(nodeName.trim())?.[1] ?? null;
}
