import { mount } from '@/lib/mount';
import { DeletionPage } from './DeletionPage';

mount(<DeletionPage />);
