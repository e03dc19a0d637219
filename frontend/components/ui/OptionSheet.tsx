import type { ReactElement, ReactNode } from 'react';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  isOpen: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
