DROP TABLE bom_operations, bom_lines, boms, work_centres;
