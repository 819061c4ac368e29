import { Module } from '@nestjs/common';
import { Expenses } from './expenses';
import { Groups } from './groups';
import { GroupsController } from './groups.controller';
import { Members } from './members';
import { Memberships } from './memberships';

@Module({ controllers: [GroupsController], providers: [Groups, Members, Memberships, Expenses] })
export class GroupsModule {}
