import { openDjvuDocument } from '../documents/djvu.ts';
import { createBookTasks } from './book-tasks.ts';
import { page, serve } from './serve.ts';

serve(createBookTasks(page.read, openDjvuDocument));
