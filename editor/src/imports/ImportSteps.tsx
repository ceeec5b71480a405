import { Check } from 'lucide-react';

import classes from './imports.module.css';

const STEPS = ['Upload', 'Review', 'Import'];

/** An `activeIndex` past the last step shows every step as done. */
export function ImportSteps({ activeIndex }: { activeIndex: number }) {
  return (
    <ol className={classes.steps} aria-label="Steps">
      {STEPS.map((label, index) => (
        <li
          key={label}
          aria-current={index === activeIndex ? 'step' : undefined}
          data-done={index < activeIndex || undefined}
        >
          <span className={classes.stepNumber}>
            {index < activeIndex ? (
              <Check size={16} aria-label="Done" />
            ) : (
              index + 1
            )}
          </span>
          {label}
        </li>
      ))}
    </ol>
  );
}
