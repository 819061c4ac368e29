import { type Photo, photoSchema } from '@jorakhata/domain/sync/protocol';
import { Body, Controller, Header } from '@nestjs/common';
import { Caller } from '../http/access';
import { Command, IdParam, Read } from '../http/routing';
import { Photos } from './photos';

@Controller('photos')
export class PhotosController {
  constructor(private readonly photos: Photos) {}

  @Command(':id', 'Store a photo')
  upload(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: photoSchema }) photo: Photo,
  ): Promise<void> {
    return this.photos.save(userId, id, Buffer.from(photo.jpeg, 'base64'));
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
