import './global.css';
import { createPhoneServices } from './src/native/phone-services';
import { registerRoots } from './src/native/register-roots';

registerRoots(createPhoneServices());
