import type { RegionName } from '../../src/schemas/placeSchemas.ts';

export interface DemoCompany {
  id: string;
  name: string;
  description: string;
  publishStatus: 'active' | 'suspended';
  regions: RegionName[];
  /** `markSvg` is drawn on a 96 × 96 square filled with `color`. */
  logo: { color: string; markSvg: string };
}

function listRegions(countryCode: string, ...adminNames: string[]): RegionName[] {
  return adminNames.map((adminName) => ({ countryCode, adminName }));
}

/** All five companies are fictional. */
export const demoCompanies = {
  bosqueLento: {
    id: 'c0000000-0000-4000-8000-000000000001',
    name: 'Bosque Lento',
    description:
      'Fabricamos casas de madera en nuestro taller de Villarrica y las montamos en parcelas de todo el sur. Aleros generosos, termopanel y aislación pensada para un invierno de lluvia.',
    publishStatus: 'active',
    regions: listRegions('CL', 'La Araucanía', 'Los Ríos', 'Los Lagos'),
    logo: {
      color: '#1f4636',
      markSvg:
        '<path d="M29 44 48 25l19 19M25 62l23-23 23 23M48 58v15" fill="none" stroke="#f1e6cc" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>',
    },
  },
  tallerLadera: {
    id: 'c0000000-0000-4000-8000-000000000002',
    name: 'Taller Ladera Norte',
    description:
      'Oficina de arquitectura y constructora para parcelas de la zona central. Orientamos cada casa al norte, con aleros calculados para dejar entrar el sol de invierno y no el de verano.',
    publishStatus: 'active',
    regions: listRegions('CL', 'Región Metropolitana de Santiago', 'Valparaíso', 'Maule'),
    logo: {
      color: '#b4532f',
      markSvg:
        '<path d="M23 70V56l50-16v30H57V58H45v12z" fill="#fff4e6"/><circle cx="35" cy="34" r="9" fill="#ffcf7a"/>',
    },
  },
  calYSombra: {
    id: 'c0000000-0000-4000-8000-000000000003',
    name: 'Cal y Sombra',
    description:
      'Viviendas industrializadas de carácter mediterráneo: muros claros, porches profundos y ventilación cruzada. Nos ocupamos del proyecto, la licencia y la obra, con precio cerrado.',
    publishStatus: 'active',
    regions: listRegions('ES', 'Madrid', 'Toledo', 'Valencia', 'Alicante', 'Málaga'),
    logo: {
      color: '#efe2c8',
      markSvg:
        '<path d="M27 72V45a21 21 0 0 1 42 0v27z" fill="#24476b"/><path d="M39 72h30V42z" fill="#dd9440"/>',
    },
  },
  larkAndLintel: {
    id: 'c0000000-0000-4000-8000-000000000004',
    name: 'Lark & Lintel',
    description:
      'Panelized homes for the West Coast, cut and assembled in our Oregon shop. Most are weathertight within a week of delivery, and all are wired for solar.',
    publishStatus: 'active',
    regions: listRegions('US', 'Oregon', 'Washington', 'California'),
    logo: {
      color: '#1d2b3f',
      markSvg:
        '<path d="M24 48h48M33 48v24M63 48v24" stroke="#f4efe4" stroke-width="7"/><path d="M33 27q10-2 15 9 5-11 15-9" fill="none" stroke="#e9b44c" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>',
    },
  },
  pradoAlto: {
    id: 'c0000000-0000-4000-8000-000000000005',
    name: 'Módulos Prado Alto',
    description: 'Cabañas modulares que llegan terminadas en camión y se instalan en un día.',
    publishStatus: 'suspended',
    regions: listRegions('CL', 'La Araucanía'),
    logo: {
      color: '#59636e',
      markSvg: '<path d="M26 52h20v20H26zm24 0h20v20H50zM38 28h20v20H38z" fill="#fff"/>',
    },
  },
} satisfies Record<string, DemoCompany>;
