import { mount } from '@/lib/mount';
import { Console } from './Console';

mount(<Console />);
