import { createRoot } from 'react-dom/client';
import { Workbench } from './workbench.tsx';

createRoot(document.getElementById('root') as HTMLElement).render(<Workbench />);
