import { Module } from '@nestjs/common';
import { Photos } from './photos';
import { PhotosController } from './photos.controller';

@Module({ controllers: [PhotosController], providers: [Photos] })
export class PhotosModule {}
