import './desktop.css';
import './panel.css';
import type {Root} from 'react-dom/client';
import {Desktop} from './Desktop';

export function renderDesktop(root: Root): void {
  root.render(<Desktop />);
}
