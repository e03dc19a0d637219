import { toGroupName } from '../classify/classifyNode.ts';
import { findRoleByName } from '../classify/roleKeywords.ts';
import type { Part, Role } from '../sourceModel.ts';

export interface IfcElement {
  id: number;
  /** The entity type, such as "IfcWallStandardCase". */
  typeName: string;
  name: string;
  predefinedType: string;
}

const ROLE_BY_TYPE: [RegExp, Role][] = [
  [/^Ifc(Site|GeographicElement|Earthworks|Road|Pavement|Kerb|Geo)/i, 'terrain'],
  [/^Ifc(Footing|Pile|Caisson|DeepFoundation)/i, 'foundation'],
  [/^IfcWall/i, 'wall'],
  [/^Ifc(Window|CurtainWall)/i, 'window'],
  [/^IfcDoor/i, 'door'],
  [/^Ifc(Roof|Chimney)/i, 'roof'],
  [/^Ifc(Stair|Ramp)/i, 'stair'],
  [/^IfcSlab/i, 'floor'],
  [/^Ifc(Beam|Column|Member)/i, 'framing'],
  [/^IfcRailing/i, 'railing'],
  [/^Ifc(Furni|SystemFurniture|FlowTerminal|SanitaryTerminal|ElectricAppliance)/i, 'furniture'],
  [/^Ifc(Covering|Flow|Pipe|Duct|Cable|Light|Distribution|Shading)/i, 'finish'],
];

const ROLE_BY_PREDEFINED_TYPE = new Map<string, Role>([
  ['ROOF', 'roof'],
  ['ROOFING', 'roof'],
  ['RAFTER', 'roof'],
  ['PURLIN', 'roof'],
  ['BASESLAB', 'foundation'],
  ['LANDING', 'stair'],
  ['CLADDING', 'cladding'],
]);

/** Authors draw these with the wall and slab tools, so the element's name overrides its type. */
const REFINED_ROLES: Partial<Record<Role, Role[]>> = {
  wall: ['foundation', 'railing', 'terrain'],
  floor: ['foundation', 'terrace', 'roof', 'terrain'],
};

/** Roles of assemblies whose members take the assembly's role, whatever their own type. */
const INHERITED_ROLES: Role[] = ['roof', 'stair', 'wall', 'window', 'door', 'railing'];

function findRoleByType({ typeName, predefinedType }: IfcElement): Role | undefined {
  return (
    ROLE_BY_PREDEFINED_TYPE.get(predefinedType) ??
    ROLE_BY_TYPE.find(([pattern]) => pattern.test(typeName))?.[1]
  );
}

export function classifyIfcElement(
  element: IfcElement,
  assembly: IfcElement | undefined,
): Pick<Part, 'elementId' | 'groupName' | 'role'> {
  const ownRole = findRoleByType(element);
  const assemblyRole = assembly && findRoleByType(assembly);
  const isInherited =
    assemblyRole && INHERITED_ROLES.includes(assemblyRole) && ownRole !== 'door' && ownRole !== 'railing';
  const typeRole = isInherited ? assemblyRole : ownRole;
  const nameRole = findRoleByName(element.name);
  const isRefined = typeRole && REFINED_ROLES[typeRole]?.includes(nameRole) && !/ground/i.test(element.name);
  return {
    elementId: element.id,
    // A proxy's type says nothing, so proxies are grouped by name. Revit writes "Family:Type:Id".
    groupName: typeRole ? element.typeName : toGroupName(element.name.split(':')[0]) || element.typeName,
    role: typeRole && !isRefined ? typeRole : nameRole,
  };
}
