import { type DemoCompany, demoCompanies } from './demoCompanies.ts';
import type { DemoHouseName } from './demoHouses.ts';

/** Areas, room counts and roof specifications are not listed: the seed takes them from the house. */
export interface DemoModel {
  id: string;
  name: string;
  houseName: DemoHouseName;
  company: DemoCompany;
  status: 'published' | 'draft';
  price: { amount: number; currency: string; scope: 'kit' | 'assembled' | 'turnkey'; ageDays: number };
  description: string;
}

/** In the catalog's default order. The last two are not listed: a draft, and a suspended company's model. */
export const demoModels: DemoModel[] = [
  {
    id: 'd0000000-0000-4000-8000-000000000001',
    name: 'Casa Lenga',
    houseName: 'lenga',
    company: demoCompanies.bosqueLento,
    status: 'published',
    price: { amount: 62_900_000, currency: 'CLP', scope: 'turnkey', ageDays: 12 },
    description:
      'Una casa familiar de un piso bajo un gran techo a dos aguas. El estar y el comedor se abren a la terraza con ventanales de piso a cielo, y los tres dormitorios quedan en el lado tranquilo. Revestimiento de madera aceitada y cubierta de acero.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000002',
    name: 'Casa Boldo',
    houseName: 'boldo',
    company: demoCompanies.tallerLadera,
    status: 'published',
    price: { amount: 3_780, currency: 'CLF', scope: 'turnkey', ageDays: 21 },
    description:
      'Un pabellón en L que protege su terraza del viento. El alero continuo da sombra a los ventanales en verano, y el dormitorio principal ocupa un ala propia revestida en madera, con baño en suite y salida al jardín.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000003',
    name: 'Casa Olivar',
    houseName: 'olivar',
    company: demoCompanies.calYSombra,
    status: 'published',
    price: { amount: 189_500, currency: 'EUR', scope: 'turnkey', ageDays: 34 },
    description:
      'La casa de campo de siempre, con el aislamiento de hoy. Cubierta de teja a cuatro aguas, muros blancos y un porche que prolonga el salón y el comedor durante casi todo el año.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000004',
    name: 'Alder Farmhouse',
    houseName: 'alder',
    company: demoCompanies.larkAndLintel,
    status: 'published',
    price: { amount: 386_000, currency: 'USD', scope: 'turnkey', ageDays: 8 },
    description:
      'A single-story farmhouse in white board and batten under a standing-seam roof. The primary suite has its own gabled wing, which shelters a cedar deck that runs the length of the living and dining rooms.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000005',
    name: 'Refugio Coigüe',
    houseName: 'coigue',
    company: demoCompanies.bosqueLento,
    status: 'published',
    price: { amount: 12_490_000, currency: 'CLP', scope: 'kit', ageDays: 200 },
    description:
      'Un refugio para dos, negro por fuera y de madera clara hacia el paisaje. Tiene dormitorio separado, baño completo y un estar con cocina frente al ventanal. Se entrega en paneles numerados, listos para armar.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000006',
    name: 'Mirador Peumo',
    houseName: 'peumo',
    company: demoCompanies.tallerLadera,
    status: 'published',
    price: { amount: 5_950, currency: 'CLF', scope: 'turnkey', ageDays: 45 },
    description:
      'Un volumen de madera en voladizo sobre una base blanca. Abajo, un estar vidriado por dos lados, estudio y dormitorio de visitas; arriba, tres dormitorios con vista al valle.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000007',
    name: 'Casa Cala',
    houseName: 'cala',
    company: demoCompanies.calYSombra,
    status: 'published',
    price: { amount: 112_000, currency: 'EUR', scope: 'assembled', ageDays: 17 },
    description:
      'Volúmenes blancos y una pérgola de madera para vivir fuera. El salón en esquina recibe luz por dos orientaciones, y los dos dormitorios se recogen tras huecos estrechos que los mantienen frescos.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000008',
    name: 'Juniper Cabin',
    houseName: 'juniper',
    company: demoCompanies.larkAndLintel,
    status: 'published',
    price: { amount: 74_500, currency: 'USD', scope: 'kit', ageDays: 63 },
    description:
      'A one-bedroom retreat whose roof lifts toward the view. Charred boards wrap the sleeping end and natural cedar marks the living end. It works as a weekend cabin or as a backyard home.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000009',
    name: 'Casa Araucaria',
    houseName: 'araucaria',
    company: demoCompanies.bosqueLento,
    status: 'published',
    price: { amount: 84_500_000, currency: 'CLP', scope: 'assembled', ageDays: 28 },
    description:
      'Inspirada en los galpones del sur: dos pisos compactos, fáciles de calefaccionar, en madera teñida de rojo óxido. Un dormitorio en el primer piso, tres en el segundo y una pérgola a todo lo ancho.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000010',
    name: 'Casa Quillay',
    houseName: 'quillay',
    company: demoCompanies.tallerLadera,
    status: 'published',
    price: { amount: 1_390, currency: 'CLF', scope: 'assembled', ageDays: 5 },
    description:
      'Dos dormitorios y un espacio común luminoso bajo un techo de una sola agua. Su alero profundo cubre parte de la terraza, y la cubierta queda preparada para paneles solares.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000011',
    name: 'Patio del Almendro',
    houseName: 'almendro',
    company: demoCompanies.calYSombra,
    status: 'published',
    price: { amount: 264_000, currency: 'EUR', scope: 'turnkey', ageDays: 52 },
    description:
      'Dos alas de teja abrazan un patio de piedra caliza con pérgola. Cuatro dormitorios en una sola planta, cocina abierta y un salón que se abre por completo al exterior.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000012',
    name: 'Hawthorn House',
    houseName: 'hawthorn',
    company: demoCompanies.larkAndLintel,
    status: 'published',
    price: { amount: 529_000, currency: 'USD', scope: 'assembled', ageDays: 26 },
    description:
      'Five bedrooms over two stories, in brick and sage lap siding beneath deep hipped eaves. The living room is a glazed garden wing, and the ground floor adds a study and a guest bedroom.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000013',
    name: 'Casa Lenga Lago',
    houseName: 'lenga',
    company: demoCompanies.bosqueLento,
    status: 'draft',
    price: { amount: 66_400_000, currency: 'CLP', scope: 'turnkey', ageDays: 2 },
    description:
      'La Casa Lenga con aislación reforzada y protección contra la humedad, para terrenos a orillas de lago.',
  },
  {
    id: 'd0000000-0000-4000-8000-000000000014',
    name: 'Cabaña Prado',
    houseName: 'quillay',
    company: demoCompanies.pradoAlto,
    status: 'published',
    price: { amount: 31_900_000, currency: 'CLP', scope: 'assembled', ageDays: 40 },
    description: 'Cabaña de dos dormitorios con techo de una agua y terraza de madera.',
  },
];
