import { serve } from './site.js';

serve(process.argv[2]);
