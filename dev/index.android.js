// Entry point of debug builds: the phone's services, with a simulated subscription store.
import '../global.css';
import { createPhoneServices } from '../src/native/phone-services';
import { registerRoots } from '../src/native/register-roots';
import { createFakeBilling } from './stand-ins/billing';

registerRoots({ ...createPhoneServices(), billing: createFakeBilling() });
