#!/usr/bin/env node
import { program } from 'commander';

program.name('recovery-tracker').description('Scores health data and serves the app.');

await program.parseAsync();
