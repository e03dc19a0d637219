import { i18n } from '../services/i18n';

const MAX_LABEL_LENGTH = 32;
const IFC_GROUP_NAME = /^Ifc([A-Za-z]+?)(?:StandardCase|Flight)?( \(\d+\))?$/;

/** A source group's name for a chip. An IFC class, such as IfcWallStandardCase, gets its everyday name. */
export function getPartLabel(groupName: string): string {
  const [, className, suffix = ''] = IFC_GROUP_NAME.exec(groupName) ?? [];
  if (className) {
    const labels: Record<string, string> = i18n.t('editor.ifcClasses', { returnObjects: true });
    return (labels[className] ?? className.replace(/(?<=[a-z])(?=[A-Z])/g, ' ')) + suffix;
  }
  const characters = [...groupName];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : groupName;
}
