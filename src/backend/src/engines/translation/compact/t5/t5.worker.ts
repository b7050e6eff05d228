import { serve } from '../../../pool/serve'
import { openT5 } from './t5'

serve(openT5)
