import { serve } from '@/engines/pool/serve'
import { createFinding } from './finding'

serve(async () => createFinding())
