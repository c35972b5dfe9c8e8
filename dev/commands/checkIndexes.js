// Checks the queries that the app and end-to-end tests ran. Each server test file checks its own.
import { PROJECT_ID } from '../ports.js';
import { assertIndexesDeclared } from '../testing/indexCoverage.js';

await assertIndexesDeclared(PROJECT_ID);
console.log('firestore.indexes.json covers every compound query that the tests ran');
