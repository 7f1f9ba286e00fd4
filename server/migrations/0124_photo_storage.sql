-- A JPEG file does not compress further.
ALTER TABLE media ALTER image SET STORAGE EXTERNAL, ALTER thumbnail SET STORAGE EXTERNAL;
