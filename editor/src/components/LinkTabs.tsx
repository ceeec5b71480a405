import { NavLink } from 'react-router';

import classes from './LinkTabs.module.css';
import type { PageLink } from './Page';

export function LinkTabs({
  label,
  links,
}: {
  label: string;
  links: PageLink[];
}) {
  return (
    <nav aria-label={label} className={classes.tabs}>
      {links.map(link => (
        <NavLink key={link.to} to={link.to} end className={classes.tab}>
          {link.label}
        </NavLink>
      ))}
    </nav>
  );
}
