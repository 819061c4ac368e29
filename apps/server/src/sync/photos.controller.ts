import {
  type Photo,
  type PhotoPiece,
  photoPieceSchema,
  type PhotoProgress,
  photoProgressSchema,
  photoSchema,
} from '@jorakhata/domain/sync/photo';
import { Body, Controller, Header } from '@nestjs/common';
import { Caller } from '../http/access';
import { Command, IdParam, Read } from '../http/routing';
import { Photos } from './photos';

@Controller('photos')
export class PhotosController {
  constructor(private readonly photos: Photos) {}

  @Command(':id', 'Store a photo, or its next piece', photoProgressSchema)
  upload(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: photoPieceSchema }) piece: PhotoPiece,
  ): Promise<PhotoProgress> {
    return this.photos.save(userId, id, piece);
  }

  @Read(':id', 'Give one of the user’s photos', photoSchema)
  @Header('cache-control', 'no-store')
  async download(@Caller() userId: string, @IdParam() id: string): Promise<Photo> {
    return { jpeg: (await this.photos.read(userId, id)).toString('base64') };
  }

  @Command(':id/release', 'Delete a photo that no record uses')
  release(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.photos.release(userId, id);
  }
}
